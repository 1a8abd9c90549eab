import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ModalOverlayContext } from '../../components/sheets/ModalOverlay';
import { useIdleTimer } from '../../queries/childMode';
import { createStyles } from '../../theme/createStyles';
import { IdleWarning } from './IdleWarning';

interface IdleLogoutProps {
  /** Without it, the timeout has no warning. */
  warningTitle?: string;
  onTimeout: () => void;
  children: ReactNode;
}

/** Warns, then calls `onTimeout`, when nothing inside it is touched. Touches in a sheet bubble to it too. */
export function IdleLogout({ warningTitle, onTimeout, children }: IdleLogoutProps) {
  const styles = useStyles();
  const { warningSeconds, recordActivity } = useIdleTimer(useIsFocused());
  const handleTimeout = useEffectEvent(onTimeout);
  const isWarning = warningTitle !== undefined && warningSeconds !== null;

  useEffect(() => {
    if (warningSeconds === 0) handleTimeout();
  }, [warningSeconds]);

  useEffect(() => {
    if (isWarning) AccessibilityInfo.announceForAccessibility(warningTitle);
  }, [isWarning, warningTitle]);

  const warning = isWarning && (
    <IdleWarning title={warningTitle} remainingSeconds={warningSeconds} onDismiss={recordActivity} />
  );
  // The warning stays until its press ends, so that the same touch cannot reach a tile below it.
  const handleTouch = isWarning ? undefined : recordActivity;

  return (
    <View onTouchStart={handleTouch} onPointerDown={handleTouch} style={styles.fill}>
      {/* Hiding a collapsed view would reattach its native children, which dismisses an open sheet. */}
      <View collapsable={false} aria-hidden={isWarning} style={styles.fill}>
        <ModalOverlayContext value={warning}>{children}</ModalOverlayContext>
      </View>
      {warning}
    </View>
  );
}

const useStyles = createStyles(() => ({
  fill: { flex: 1 },
}));
