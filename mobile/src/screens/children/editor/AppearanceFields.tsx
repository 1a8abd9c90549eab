import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AVATAR_IDS, AVATAR_LABELS } from '../../../catalog/avatars';
import { ChildAvatar, type ChildAppearance } from '../../../components/display/ChildAvatar';
import { Icon } from '../../../components/display/Icon';
import { capitalizeText } from '../../../domain/text';
import { createStyles } from '../../../theme/createStyles';
import { HUE_NAMES } from '../../../theme/palette';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsCompact } from '../../../theme/useIsCompact';
import { useIsTablet } from '../../../theme/useIsTablet';
import type { ChildForm } from './childForm';
import { ChoiceGrid } from './ChoiceGrid';

const GLYPH_SCALE = 0.65;

export function AppearanceFields({ form: { control } }: { form: ChildForm }) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const isTablet = useIsTablet();
  const { field: avatarField } = useController({ control, name: 'avatarId' });
  const { field: colorField } = useController({ control, name: 'color' });

  return (
    <>
      <ChoiceGrid
        title="Avatar"
        options={AVATAR_IDS}
        value={avatarField.value}
        columnCount={isTablet ? 8 : 6}
        getLabel={(avatarId) => AVATAR_LABELS[avatarId]}
        renderOption={(avatarId) => (
          <AvatarOption
            child={{ avatarId, color: colorField.value }}
            isSelected={avatarId === avatarField.value}
          />
        )}
        onChange={avatarField.onChange}
      />
      <ChoiceGrid
        title="Colour"
        options={HUE_NAMES}
        value={colorField.value}
        columnCount={isTablet ? 8 : 4}
        getLabel={capitalizeText}
        renderOption={(color) => (
          <View style={[styles.swatch, { backgroundColor: getHue(color).solid }]}>
            {color === colorField.value && <Icon name="checkmark" color="onScene" />}
          </View>
        )}
        onChange={colorField.onChange}
      />
    </>
  );
}

function AvatarOption({ child, isSelected }: { child: ChildAppearance; isSelected: boolean }) {
  const styles = useStyles();
  const { tint, text } = useTheme().getHue(child.color);
  const size = useIsCompact() ? 36 : 44;

  if (isSelected) return <ChildAvatar child={child} size={size} />;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <MaterialCommunityIcons name={child.avatarId} size={size * GLYPH_SCALE} color={text} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 34,
    borderRadius: radius.full,
  },
}));
