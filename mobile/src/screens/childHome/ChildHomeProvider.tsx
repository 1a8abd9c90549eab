import { useMemo, useState, type ReactNode } from 'react';
import type { IconName } from '../../components/display/Icon';
import { getDisplayMode } from '../../domain/age';
import type { Currency } from '../../domain/currency';
import type { Child, DisplayMode } from '../../domain/entities';
import { useFamily } from '../../queries/family';
import { useToday } from '../../queries/time';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { createOverlayStore, type OverlayStore } from './overlayStore';

export interface ExitAction {
  label: 'Switch' | 'Parents';
  icon: IconName;
  onPress: () => void;
}

interface ChildHome {
  child: Child;
  displayMode: DisplayMode;
  currency: Currency;
  overlayStore: OverlayStore;
}

const [ChildHomeContext, useChildHome] = createRequiredContext<ChildHome>('ChildHomeContext');
// Separate from ChildHomeContext, so that a new `exitAction` object does not re-render every tile.
const [ExitActionContext, useExitAction] = createRequiredContext<ExitAction>('ExitActionContext');

export { useChildHome, useExitAction };

interface ChildHomeProviderProps {
  child: Child;
  exitAction: ExitAction;
  children: ReactNode;
}

export function ChildHomeProvider({ child, exitAction, children }: ChildHomeProviderProps) {
  const currency = useFamily();
  const displayMode = getDisplayMode(child, useToday());
  const [overlayStore] = useState(createOverlayStore);
  const childHome = useMemo(
    () => ({ child, displayMode, currency, overlayStore }),
    [child, displayMode, currency, overlayStore],
  );

  return (
    <ChildHomeContext value={childHome}>
      <ExitActionContext value={exitAction}>{children}</ExitActionContext>
    </ChildHomeContext>
  );
}
