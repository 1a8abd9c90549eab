import { View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { GlossyIconTile } from '../../../components/display/IconTile';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeProvider';
import type { TileContentProps } from './tileProps';

const MARK_SCALE = 0.44;
const MARKS = {
  done: { icon: 'checkmark-sharp', color: 'success' },
  pending: { icon: 'hourglass', color: 'warning' },
} as const;

interface TileIconProps extends Pick<TileContentProps, 'icon' | 'appearance'> {
  size: number;
}

/** A tile's picture. A mark on its corner shows the status to a child who cannot read it. */
export function TileIcon({ icon, appearance, size }: TileIconProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const mark = appearance === 'done' || appearance === 'pending' ? MARKS[appearance] : undefined;
  const markSize = Math.round(size * MARK_SCALE);

  return (
    <View>
      <GlossyIconTile icon={icon} size={size} isGreyed={appearance === 'greyed'} />
      {mark && (
        <View
          style={[styles.mark, { width: markSize, height: markSize, backgroundColor: colors[mark.color] }]}
        >
          <Icon name={mark.icon} size={markSize * 0.56} color="background" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  mark: {
    position: 'absolute',
    right: -7,
    bottom: -5,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.full,
  },
}));
