import { View } from 'react-native';
import { Mascot } from '../../components/art/Mascot';
import { SceneBackground } from '../../components/art/SceneBackground';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import type { ThemeName } from '../../domain/entities';
import { capitalizeText } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { THEME_NAMES } from '../../theme/palette';

interface ThemePickerProps {
  value: ThemeName;
  onChange: (themeName: ThemeName) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEME_NAMES.map((themeName) => {
        const isSelected = themeName === value;
        const label = capitalizeText(themeName);
        return (
          <Touchable
            key={themeName}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(themeName)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <View style={styles.preview}>
                <View style={styles.scene}>
                  <SceneBackground themeName={themeName} />
                </View>
                {isSelected && (
                  <>
                    <Icon name="checkmark-circle" size={22} color="onScene" />
                    <View style={styles.mascot}>
                      <Mascot pose="cheer" size={40} />
                    </View>
                  </>
                )}
              </View>
            </View>
            <Text
              variant="smallLabel"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.6}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  // The margin offsets the rings, so that the previews align with the fields around them.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  option: { flexBasis: '30%', flexGrow: 1, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  selectedRing: { borderColor: colors.primary },
  preview: { aspectRatio: 1.4, padding: spacing.xs, borderRadius: radius.control, overflow: 'hidden' },
  // A scene's details are on its right, so the preview shows that part enlarged.
  scene: { position: 'absolute', top: '-6%', right: 0, bottom: 0, left: '-50%' },
  mascot: { position: 'absolute', right: '12%', bottom: 2 },
}));
