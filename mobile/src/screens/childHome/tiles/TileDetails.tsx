import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { getCatalogIcon } from '../../../catalog/icons';
import { ProgressBar } from '../../../components/display/ProgressBar';
import { Text } from '../../../components/display/Text';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsCompact } from '../../../theme/useIsCompact';
import type { TileContentProps } from './tileProps';

/** The lines below a tile's title: its progress, statuses and action label. */
export function TileDetails({ icon, title, statuses, progress, actionLabel }: TileContentProps) {
  const styles = useStyles();
  const { coin, colors, getHue } = useTheme();
  const isCompact = useIsCompact();
  const hueColor = getHue(getCatalogIcon(icon).hue).text;

  return (
    <View style={styles.details}>
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          color={coin.fill}
          trackColor={colors.border}
          accessibilityLabel={`Saved for ${title}`}
        />
      )}
      {statuses.map((status) => {
        const color = status.color ? colors[status.color] : hueColor;
        return (
          <View key={status.text} style={styles.status}>
            <Ionicons aria-hidden name={status.icon} size={isCompact ? 16 : 18} color={color} />
            <Text
              variant={isCompact ? 'caption' : 'smallLabel'}
              numberOfLines={2}
              style={[styles.statusText, { color }]}
            >
              {status.text}
            </Text>
          </View>
        );
      })}
      {actionLabel !== undefined && (
        <View style={[styles.action, { backgroundColor: hueColor }]}>
          <Text variant="label" color="surface" align="center">
            {actionLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  details: { gap: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.sm },
  statusText: { flexShrink: 1 },
  action: { paddingVertical: 7, borderRadius: radius.control },
}));
