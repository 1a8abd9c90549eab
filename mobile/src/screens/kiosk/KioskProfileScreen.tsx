import { SnackbarProvider } from '../../components/snackbar/SnackbarProvider';
import { ChildHomeNavigator } from '../../navigation/ChildHomeNavigator';
import type { ChildModeScreenProps } from '../../navigation/types';
import { IdleLogout } from './IdleLogout';
import { useKioskChild } from './useKioskChild';

/** Has its own `SnackbarProvider`, so that a child's Undo ends with their visit. */
export function KioskProfileScreen({ navigation, route }: ChildModeScreenProps<'KioskProfile'>) {
  const child = useKioskChild(route.params.childId);
  if (!child) return null;

  const openPicker = () => navigation.popTo('ProfilePicker');

  return (
    <IdleLogout warningTitle={`Still there, ${child.name}?`} onTimeout={openPicker}>
      <SnackbarProvider>
        <ChildHomeNavigator
          childId={child.id}
          exitAction={{ label: 'Switch', icon: 'swap-horizontal', onPress: openPicker }}
        />
      </SnackbarProvider>
    </IdleLogout>
  );
}
