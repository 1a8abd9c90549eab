import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PageBannerContext } from '../components/layout/PageBannerContext';
import { AccountScreen } from '../screens/account/AccountScreen';
import { RecoveryCodeScreen } from '../screens/account/RecoveryCodeScreen';
import { ApprovalsScreen } from '../screens/approvals/ApprovalsScreen';
import { ChildDetailScreen } from '../screens/children/ChildDetailScreen';
import { ChildEditorScreen } from '../screens/children/ChildEditorScreen';
import { ChildrenScreen } from '../screens/children/ChildrenScreen';
import { HouseRuleEditorScreen } from '../screens/houseRules/HouseRuleEditorScreen';
import { HouseRulesScreen } from '../screens/houseRules/HouseRulesScreen';
import { RewardEditorScreen } from '../screens/rewards/RewardEditorScreen';
import { ParentsScreen } from '../screens/settings/ParentsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ConnectionBanner } from '../screens/sync/ConnectionBanner';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { TaskEditorScreen } from '../screens/tasks/TaskEditorScreen';
import { ParentTabs } from './ParentTabs';
import type { ParentStackParamList } from './types';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<ParentStackParamList>();

export function ParentNavigator() {
  const screenOptions = useStackScreenOptions();
  return (
    <PageBannerContext value={<ConnectionBanner audience="parent" />}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={ParentTabs} />
        <Stack.Screen name="Approvals" component={ApprovalsScreen} />
        <Stack.Screen name="Children" component={ChildrenScreen} />
        <Stack.Screen name="ChildDetail" component={ChildDetailScreen} />
        <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
        <Stack.Screen name="HouseRules" component={HouseRulesScreen} />
        <Stack.Screen name="HouseRuleEditor" component={HouseRuleEditorScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
        <Stack.Screen name="Parents" component={ParentsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      </Stack.Navigator>
    </PageBannerContext>
  );
}
