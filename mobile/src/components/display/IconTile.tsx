import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCatalogIcon } from '../../catalog/icons';
import type { HueName } from '../../domain/entities';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { GlossyGlyph } from './GlossyGlyph';
import type { IconName } from './Icon';

const CORNER_SCALE = 0.3;
const GLYPH_SCALE = 0.56;

interface IconTileProps {
  /** The name of a catalog icon, which also decides the hue. */
  icon: string;
  size?: number;
  isGreyed?: boolean;
}

/** The tinted tile of a task, reward or house rule on parent screens. */
export function IconTile({ icon, size = 44, isGreyed = false }: IconTileProps) {
  const { colors, getHue } = useTheme();
  const { name, hue } = getCatalogIcon(icon);
  const { tint, text } = isGreyed ? { tint: colors.surfaceVariant, text: colors.textSecondary } : getHue(hue);

  return (
    <TintedSquare size={size} backgroundColor={tint}>
      <MaterialCommunityIcons name={name} size={Math.round(size * GLYPH_SCALE)} color={text} />
    </TintedSquare>
  );
}

/** The solid tile of a task, reward or house rule on child screens. */
export function GlossyIconTile({ icon, size = 60, isGreyed = false }: IconTileProps) {
  const { colors, getHue } = useTheme();
  const { name, hue } = getCatalogIcon(icon);
  const backgroundColor = isGreyed ? colors.disabled : getHue(hue).solid;

  return (
    <GlossyGlyph
      name={name}
      backgroundColor={backgroundColor}
      size={size}
      borderRadius={size * CORNER_SCALE}
    />
  );
}

interface ControlIconTileProps {
  icon: IconName;
  hue: HueName;
  size?: number;
}

/** The tinted tile of a setting or menu row. */
export function ControlIconTile({ icon, hue, size = 36 }: ControlIconTileProps) {
  const { tint, text } = useTheme().getHue(hue);
  return (
    <TintedSquare size={size} backgroundColor={tint}>
      <Ionicons name={icon} size={Math.round(size * GLYPH_SCALE)} color={text} />
    </TintedSquare>
  );
}

interface TintedSquareProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}

function TintedSquare({ size, backgroundColor, children }: TintedSquareProps) {
  const styles = useStyles();
  const shapeStyle = { width: size, height: size, borderRadius: size * CORNER_SCALE, backgroundColor };
  return (
    <View aria-hidden style={[styles.square, shapeStyle]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  square: { alignItems: 'center', justifyContent: 'center' },
}));
