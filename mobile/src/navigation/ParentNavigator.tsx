import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ParentTabs } from './ParentTabs';
import type { ParentStackParamList } from './types';

const Stack = createNativeStackNavigator<ParentStackParamList>();

export function ParentNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ParentTabs} />
    </Stack.Navigator>
  );
}
