import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { Snackbar } from './Snackbar';
import { SnackbarOutletContext } from './SnackbarContext';

/**
 * Marks where the snackbar appears. Each page and sheet has one, because only it knows the position of its
 * buttons, and because a native modal covers everything that the app's root renders.
 */
export function SnackbarOutlet() {
  const isInsideNavigator = useContext(NavigationContext) !== undefined;
  return isInsideNavigator ? <FocusedScreenOutlet /> : <RegisteredOutlet />;
}

function FocusedScreenOutlet() {
  return useIsFocused() ? <RegisteredOutlet /> : null;
}

function RegisteredOutlet() {
  const outletId = useId();
  const { snackbar, activeOutletId, registerOutlet } = useContext(SnackbarOutletContext) ?? {};

  useEffect(() => registerOutlet?.(outletId), [outletId, registerOutlet]);

  if (!snackbar || activeOutletId !== outletId) return null;
  return <Snackbar key={snackbar.message} {...snackbar} />;
}
