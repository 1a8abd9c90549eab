import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { NoticeBanner } from '../feedback/NoticeBanner';
import { SHEET_QUESTION_ID } from './SheetContext';

export interface ConfirmContentProps {
  title: string;
  message?: string;
  /** An avatar or an icon tile above the title. */
  illustration?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question with two answers, as one step of a `SheetFrame`. */
export function ConfirmContent({
  title,
  message,
  illustration,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmContentProps) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <View style={styles.question}>
        {illustration}
        <Text id={SHEET_QUESTION_ID} role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && <NoticeBanner tone="danger" icon="alert-circle" message={error} />}
      <View style={styles.answers}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  question: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  answers: { gap: spacing.sm },
}));
