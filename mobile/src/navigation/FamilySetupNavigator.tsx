import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FamilySetupScreen } from '../screens/familySetup/FamilySetupScreen';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<{ FamilySetup: undefined }>();

export function FamilySetupNavigator() {
  const screenOptions = useStackScreenOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
    </Stack.Navigator>
  );
}
