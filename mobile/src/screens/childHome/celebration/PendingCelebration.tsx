import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useBalance } from '../../../queries/children';
import { useServices } from '../../../services/ServicesContext';
import { useTimeout } from '../../../utils/useTimeout';
import { useChildHome } from '../ChildHomeProvider';
import {
  buildCelebrationMessage,
  formatCelebrationMessage,
  type CelebrationViewProps,
} from './celebrationMessage';
import { FullScreenCelebration } from './FullScreenCelebration';
import { QuietCelebration } from './QuietCelebration';
import { useCelebration } from './useCelebration';

/** Long enough to see the tile and the balance change. Each new completion restarts it. */
const PRESENTATION_DELAY_MS = 1100;
/** Long enough for the profile to open, and short enough to precede the child's first tap. */
const ARRIVAL_DELAY_MS = 350;
const BASE_DURATION_MS = 2800;
const DURATION_PER_LINE_MS = 900;

export function PendingCelebration() {
  const { child, currency, overlayStore } = useChildHome();
  const isSheetOpen = useStore(overlayStore, ({ sheet }) => sheet !== null);
  const isFocused = useIsFocused();
  const balance = useBalance(child.id).data?.current;
  const { celebration, dismissCelebration } = useCelebration();
  if (!celebration || balance === undefined || isSheetOpen || !isFocused) return null;

  const message = buildCelebrationMessage(celebration, { childName: child.name, balance, currency });
  const isArrival = celebration.wasAway && !celebration.lastCompletion;
  return (
    <TimedCelebration
      key={celebration.lastCompletion?.id}
      message={message}
      delayMs={isArrival ? ARRIVAL_DELAY_MS : PRESENTATION_DELAY_MS}
      onDismiss={dismissCelebration}
    />
  );
}

function TimedCelebration({ message, delayMs, onDismiss }: CelebrationViewProps & { delayMs: number }) {
  const { displayMode } = useChildHome();
  const { playHaptic } = useServices();
  const [isVisible, setIsVisible] = useState(false);

  function showCelebration() {
    setIsVisible(true);
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(formatCelebrationMessage(message));
  }

  useTimeout(showCelebration, isVisible ? null : delayMs);
  useTimeout(onDismiss, isVisible ? BASE_DURATION_MS + message.lines.length * DURATION_PER_LINE_MS : null);

  if (!isVisible) return null;
  const CelebrationView = displayMode === 'teen' ? QuietCelebration : FullScreenCelebration;
  return <CelebrationView message={message} onDismiss={onDismiss} />;
}
