export function ChildModeNavigator() {
  return null;
}
