import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { ChildAvatar } from '../../components/display/ChildAvatar';
import { StatusPill } from '../../components/display/StatusPill';
import { Text } from '../../components/display/Text';
import type { LocalDate } from '../../domain/calendar';
import type { Child } from '../../domain/entities';
import { isPaused } from '../../domain/pauses';
import { isDayFinished, type DayProgress } from '../../domain/taskItems';
import { useToday } from '../../queries/time';
import { createStyles } from '../../theme/createStyles';
import type { TextVariant } from '../../theme/typography';
import { RaisedButton } from './RaisedButton';

const AVATAR_SCALE = 0.6;
const PILL_HEIGHT = 26;

/** Largest first, each with the card width that one character needs. */
const NAME_VARIANTS = [
  { variant: 'screenTitle', characterWidth: 22 },
  { variant: 'sheetTitle', characterWidth: 15 },
  { variant: 'amount', characterWidth: 12 },
] as const;
/** Shorter names share one size. */
const MIN_NAME_LENGTH = 8;

interface ProfileCardProps {
  child: Child;
  /** Undefined until it has been read. The card works without it. */
  progress: DayProgress | undefined;
  width: number;
  onPress: () => void;
}

function describeProgress(
  child: Child,
  progress: DayProgress,
  today: LocalDate,
): ComponentProps<typeof StatusPill> {
  if (isPaused(child, today)) return { label: 'Paused', tone: 'neutral', icon: 'pause' };
  if (isDayFinished(progress)) return { label: 'All done', tone: 'success', icon: 'checkmark' };
  if (progress.totalCount === 0) return { label: 'Free day', tone: 'neutral' };
  return { label: `${progress.totalCount - progress.doneCount} to do`, tone: 'primary' };
}

function selectNameVariant(name: string, cardWidth: number): TextVariant {
  const wordLength = Math.max(MIN_NAME_LENGTH, ...name.split(/[\s-]/).map((word) => word.length));
  const match = NAME_VARIANTS.find(({ characterWidth }) => wordLength * characterWidth <= cardWidth);
  return match?.variant ?? 'smallLabel';
}

export function ProfileCard({ child, progress, width, onPress }: ProfileCardProps) {
  const styles = useStyles();
  const today = useToday();
  const status = progress && describeProgress(child, progress, today);

  return (
    <RaisedButton
      aria-label={status ? `${child.name}, ${status.label}` : child.name}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <ChildAvatar child={child} size={Math.round(width * AVATAR_SCALE)} />
      <Text
        variant={selectNameVariant(child.name, width)}
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {child.name}
      </Text>
      <View style={styles.status}>{status && <StatusPill {...status} />}</View>
    </RaisedButton>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { justifyContent: 'space-between', paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  name: { alignSelf: 'stretch', marginTop: spacing.sm, marginBottom: spacing.xs + 2 },
  status: { maxWidth: '100%', minHeight: PILL_HEIGHT },
}));
