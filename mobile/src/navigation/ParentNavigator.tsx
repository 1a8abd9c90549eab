import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PageBannerContext } from '../components/layout/PageBannerContext';
import { ConnectionBanner } from '../screens/sync/ConnectionBanner';
import { ParentTabs } from './ParentTabs';
import type { ParentStackParamList } from './types';

const Stack = createNativeStackNavigator<ParentStackParamList>();

export function ParentNavigator() {
  return (
    <PageBannerContext value={<ConnectionBanner audience="parent" />}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={ParentTabs} />
      </Stack.Navigator>
    </PageBannerContext>
  );
}
