export function FamilySetupNavigator() {
  return null;
}
