import { createContext } from 'react';
import { createRequiredContext } from '../../utils/createRequiredContext';

export interface SnackbarOptions {
  message: string;
  /** `success` by default. */
  tone?: 'success' | 'warning' | 'danger' | 'neutral';
  action?: { label: string; onPress: () => void };
}

interface SnackbarControls {
  /** Replaces any snackbar that is showing. */
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
}

export const [SnackbarControlsContext, useSnackbar] =
  createRequiredContext<SnackbarControls>('SnackbarControlsContext');

interface SnackbarOutletState {
  snackbar: SnackbarOptions | null;
  activeOutletId: string | undefined;
  /** Makes `outletId` the active outlet, and returns a function that unregisters it. */
  registerOutlet: (outletId: string) => () => void;
}

/** `null` outside a `SnackbarProvider`, where a page can still render, for example after a startup error. */
export const SnackbarOutletContext = createContext<SnackbarOutletState | null>(null);
