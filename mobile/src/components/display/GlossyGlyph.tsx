import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const HIGHLIGHT_COLORS = ['rgba(255, 255, 255, 0.22)', 'rgba(255, 255, 255, 0)'] as const;
const HIGHLIGHT_END = { x: 0.6, y: 0.7 };
const GLYPH_SCALE = 0.6;
const EDGE_SCALE = 0.05;

interface GlossyGlyphProps {
  name: keyof typeof MaterialCommunityIcons.glyphMap;
  backgroundColor: string;
  size: number;
  borderRadius: number;
}

/** A white glyph on a solid shape with a highlight and a darker bottom edge. */
export function GlossyGlyph({ name, backgroundColor, size, borderRadius }: GlossyGlyphProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const boxShadow = `inset 0 -${Math.round(size * EDGE_SCALE)}px 0 rgba(0, 0, 0, 0.16)`;
  const shapeStyle = { width: size, height: size, borderRadius, backgroundColor, boxShadow };

  return (
    <View aria-hidden style={shapeStyle}>
      <LinearGradient
        colors={HIGHLIGHT_COLORS}
        end={HIGHLIGHT_END}
        style={[styles.highlight, { borderRadius }]}
      >
        <MaterialCommunityIcons name={name} size={Math.round(size * GLYPH_SCALE)} color={colors.onScene} />
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(() => ({
  highlight: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
