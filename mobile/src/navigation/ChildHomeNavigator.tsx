import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useChild } from '../queries/children';
import { ChildHistoryScreen } from '../screens/childHome/ChildHistoryScreen';
import { ChildHomeProvider, type ExitAction } from '../screens/childHome/ChildHomeProvider';
import { ChildHouseRulesScreen } from '../screens/childHome/ChildHouseRulesScreen';
import { OverlayHost } from '../screens/childHome/OverlayHost';
import { ChildTabs } from './ChildTabs';
import type { ChildStackParamList } from './types';

const Stack = createNativeStackNavigator<ChildStackParamList>();

interface ChildHomeNavigatorProps {
  childId: string;
  exitAction: ExitAction;
}

/** Everything that a child sees once their profile is open. */
export function ChildHomeNavigator({ childId, exitAction }: ChildHomeNavigatorProps) {
  const child = useChild(childId);
  if (!child) return null;

  return (
    <ChildHomeProvider key={childId} child={child} exitAction={exitAction}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ChildTabs" component={ChildTabs} />
          <Stack.Screen name="ChildHistory" component={ChildHistoryScreen} />
          <Stack.Screen name="ChildHouseRules" component={ChildHouseRulesScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </ChildHomeProvider>
  );
}
