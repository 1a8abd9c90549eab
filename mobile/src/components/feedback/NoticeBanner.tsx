import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { TONE_COLORS, type Tone } from '../../theme/tones';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

interface NoticeBannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  /** Short bold text at the right edge. */
  detail?: string;
  onPress?: () => void;
}

export function NoticeBanner({ message, tone, icon, detail, onPress }: NoticeBannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];

  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <Text variant="footnote" color={foreground} style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="smallLabel" color={foreground}>
          {detail}
        </Text>
      )}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing, touchSize }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchSize.icon,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  message: { flex: 1 },
}));
