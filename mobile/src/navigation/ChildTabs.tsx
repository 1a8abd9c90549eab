import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { BadgesScreen } from '../screens/childHome/badges/BadgesScreen';
import { Sidebar } from '../screens/childHome/layout/Sidebar';
import { useHasSidebar } from '../screens/childHome/layout/useGridLayout';
import { StoreScreen } from '../screens/childHome/store/StoreScreen';
import { ChildTasksScreen } from '../screens/childHome/tasks/ChildTasksScreen';
import { ChildTabBar } from './ChildTabBar';
import type { ChildTabParamList } from './types';

const Tab = createBottomTabNavigator<ChildTabParamList>();

export function ChildTabs() {
  const hasSidebar = useHasSidebar();
  const isFocused = useIsFocused();

  function renderTabBar(props: BottomTabBarProps) {
    const tabBar = <ChildTabBar {...props} />;
    return hasSidebar ? <Sidebar tabBar={tabBar} /> : tabBar;
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: hasSidebar ? 'left' : 'bottom' }}
        tabBar={renderTabBar}
      >
        <Tab.Screen name="ChildTasks" component={ChildTasksScreen} />
        <Tab.Screen name="ChildStore" component={StoreScreen} />
        <Tab.Screen name="ChildBadges" component={BadgesScreen} />
      </Tab.Navigator>
    </>
  );
}
