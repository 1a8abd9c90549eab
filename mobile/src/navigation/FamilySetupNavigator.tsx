import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FamilySetupScreen } from '../screens/familySetup/FamilySetupScreen';

const Stack = createNativeStackNavigator<{ FamilySetup: undefined }>();

export function FamilySetupNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
    </Stack.Navigator>
  );
}
