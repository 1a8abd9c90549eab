import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChildModeStatus } from '../kiosk/childMode';

export type AuthStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  Privacy: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<
  AuthStackParamList,
  Name
>;

export type ChildModeStackParamList = {
  ProfilePicker: undefined;
  ChildPin: { childId: string };
  KioskProfile: { childId: string };
  HandOver: { childId: string };
  ParentPin: { status: ChildModeStatus };
  ForgottenPin: undefined;
};

export type ChildModeScreenProps<Name extends keyof ChildModeStackParamList> = NativeStackScreenProps<
  ChildModeStackParamList,
  Name
>;

export type ParentTabParamList = {
  Dashboard: undefined;
  Tasks: undefined;
  Rewards: undefined;
  Analytics: undefined;
  Settings: undefined;
};

export type ParentStackParamList = {
  Tabs: NavigatorScreenParams<ParentTabParamList> | undefined;

  Approvals: undefined;
  ChildDetail: { childId: string };
  ChildEditor: { childId?: string };
  Children: undefined;

  TaskEditor: { taskId?: string; templateId?: string };
  RewardEditor: { rewardId?: string; templateId?: string };
  HouseRules: undefined;
  HouseRuleEditor: { houseRuleId?: string };

  SyncStatus: undefined;

  RecoveryCode: undefined;
  Account: undefined;
  Parents: undefined;
  Privacy: undefined;
};

export type ParentScreenProps<Name extends keyof ParentStackParamList> = NativeStackScreenProps<
  ParentStackParamList,
  Name
>;

export const useParentNavigation = useNavigation<NativeStackNavigationProp<ParentStackParamList>>;

export type ChildTabParamList = {
  ChildTasks: undefined;
  ChildStore: undefined;
  ChildBadges: undefined;
};

export type ChildStackParamList = {
  ChildTabs: undefined;
  ChildHistory: undefined;
  ChildHouseRules: undefined;
};

export const useChildNavigation = useNavigation<NativeStackNavigationProp<ChildStackParamList>>;
