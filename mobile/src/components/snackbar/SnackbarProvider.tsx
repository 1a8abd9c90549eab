import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from './Snackbar';
import { SnackbarControlsContext, SnackbarOutletContext, type SnackbarOptions } from './SnackbarContext';
import { TopOverlay } from './TopOverlay';

const TIMEOUT_MS = 5_000;
const TIMEOUT_WITH_ACTION_MS = 8_000;

interface SnackbarProviderProps {
  children: ReactNode;
}

/** Shows one snackbar at a time, in the last registered `SnackbarOutlet`, or at the top of the window without one. */
export function SnackbarProvider({ children }: SnackbarProviderProps) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const activeOutletId = outletIds.at(-1);

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), snackbar.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  const controls = useMemo(() => ({ showSnackbar: setSnackbar, hideSnackbar: () => setSnackbar(null) }), []);
  const outletState = useMemo(
    () => ({ snackbar, activeOutletId, registerOutlet }),
    [snackbar, activeOutletId, registerOutlet],
  );

  return (
    <SnackbarControlsContext value={controls}>
      <SnackbarOutletContext value={outletState}>{children}</SnackbarOutletContext>
      {snackbar && activeOutletId === undefined && (
        <TopOverlay>
          <Snackbar {...snackbar} />
        </TopOverlay>
      )}
    </SnackbarControlsContext>
  );
}
