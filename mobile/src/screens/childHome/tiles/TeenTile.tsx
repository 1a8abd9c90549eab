import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Coin } from '../../../components/display/Coin';
import { Icon } from '../../../components/display/Icon';
import { IconTile } from '../../../components/display/IconTile';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { formatNumber } from '../../../domain/currency';
import { createStyles } from '../../../theme/createStyles';
import { useIsCompact } from '../../../theme/useIsCompact';
import { getTileTextColor, type TileContentProps, type TileLayoutProps } from './tileProps';

const STATE_ICONS = {
  available: { name: 'ellipse-outline', color: 'inputBorder' },
  pending: { name: 'time', color: 'warning' },
  done: { name: 'checkmark-circle', color: 'success' },
  greyed: { name: 'lock-closed-outline', color: 'inputBorder' },
} as const;

export function TeenTile(props: TileLayoutProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { icon, appearance, actionLabel, accessibilityLabel, isDisabled, onPress } = props;
  const isAvailable = appearance === 'available';

  return (
    <View style={[styles.card, isAvailable && styles.availableCard]}>
      <Touchable
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        feedback="fade"
        onPress={() => onPress()}
        style={styles.button}
      >
        <IconTile icon={icon} size={40} isGreyed={!isAvailable} />
        <TeenTileTexts {...props} />
        {!isCompact && <TeenTileAmount {...props} />}
        {actionLabel === undefined ? (
          <Icon size={26} {...STATE_ICONS[appearance]} />
        ) : (
          <Icon size={26} name="arrow-forward-circle" color="primary" />
        )}
      </Touchable>
      {props.secondaryButtons}
    </View>
  );
}

function TeenTileTexts({ title, amount, appearance, statuses, progress }: TileContentProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <View style={styles.texts}>
      <Text variant="label" color={getTileTextColor(appearance)} maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {isCompact && <TeenTileAmount amount={amount} appearance={appearance} />}
      {statuses.length > 0 && (
        <Text variant="footnote" color={statuses[0]?.color ?? 'textSecondary'} maxFontSizeMultiplier={1.6}>
          {statuses.map(({ text }) => text).join(' · ')}
        </Text>
      )}
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} height={4} accessibilityLabel={`Saved for ${title}`} />
        </View>
      )}
    </View>
  );
}

function TeenTileAmount({ amount, appearance }: Pick<TileContentProps, 'amount' | 'appearance'>) {
  const styles = useStyles();
  return (
    <View style={styles.amount}>
      <Coin size={14} />
      <Text variant="label" color={getTileTextColor(appearance)} maxFontSizeMultiplier={1.3}>
        {formatNumber(amount)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  availableCard: { backgroundColor: colors.surface },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs },
}));
