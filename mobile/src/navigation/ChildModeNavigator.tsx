import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { getChildModeStatus, type ChildMode } from '../kiosk/childMode';
import { useActiveChildren } from '../queries/children';
import { useFamily } from '../queries/family';
import { ChildPinScreen } from '../screens/kiosk/ChildPinScreen';
import { ForgottenPinScreen } from '../screens/kiosk/forgottenPin/ForgottenPinScreen';
import { HandOverScreen } from '../screens/kiosk/HandOverScreen';
import { KioskProfileScreen } from '../screens/kiosk/KioskProfileScreen';
import { ParentPinScreen } from '../screens/kiosk/ParentPinScreen';
import { ProfilePickerScreen } from '../screens/kiosk/ProfilePickerScreen';
import { useServices } from '../services/ServicesContext';
import type { ChildModeStackParamList } from './types';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<ChildModeStackParamList>();

/** Opens on the first screen that exists for the status. Its state is never stored, so a restart locks a profile. */
export function ChildModeNavigator({ childMode }: { childMode: ChildMode }) {
  const screenOptions = useStackScreenOptions();
  const { keepScreenAwake } = useServices();
  const status = getChildModeStatus(childMode, useFamily(), useActiveChildren());

  useEffect(() => (status === 'kiosk' ? keepScreenAwake() : undefined), [status, keepScreenAwake]);

  return (
    <Stack.Navigator screenOptions={{ ...screenOptions, animation: 'fade' }}>
      {status === 'kiosk' && (
        <>
          <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
          <Stack.Screen name="ChildPin" component={ChildPinScreen} />
          <Stack.Screen
            name="KioskProfile"
            component={KioskProfileScreen}
            options={{ gestureEnabled: false }}
          />
        </>
      )}
      {childMode.type === 'handOver' && status !== 'childRemoved' && (
        <Stack.Screen
          name="HandOver"
          component={HandOverScreen}
          initialParams={{ childId: childMode.childId }}
        />
      )}
      {/* The key closes these screens when another device changes the status. */}
      <Stack.Group navigationKey={status}>
        <Stack.Screen name="ParentPin" component={ParentPinScreen} initialParams={{ status }} />
        <Stack.Screen name="ForgottenPin" component={ForgottenPinScreen} options={{ animation: 'default' }} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
