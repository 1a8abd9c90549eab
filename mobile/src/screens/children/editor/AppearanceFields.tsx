import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { AVATAR_IDS, AVATAR_LABELS } from '../../../catalog/avatars';
import { ChildAvatar } from '../../../components/display/ChildAvatar';
import { Icon } from '../../../components/display/Icon';
import { capitalizeText } from '../../../domain/text';
import { createStyles } from '../../../theme/createStyles';
import { HUE_NAMES } from '../../../theme/palette';
import { useTheme } from '../../../theme/ThemeProvider';
import { useIsTablet } from '../../../theme/useIsTablet';
import type { ChildForm } from './childForm';
import { ChoiceGrid } from './ChoiceGrid';

/** The window width from which six avatars of `AVATAR_SIZE` fit in a row. */
const MIN_FULL_SIZE_WIDTH = 360;
const AVATAR_SIZE = 44;
const COMPACT_AVATAR_SIZE = 36;

export function AppearanceFields({ form: { control } }: { form: ChildForm }) {
  const styles = useStyles();
  const { getHue } = useTheme();
  const isTablet = useIsTablet();
  const avatarSize = useWindowDimensions().width >= MIN_FULL_SIZE_WIDTH ? AVATAR_SIZE : COMPACT_AVATAR_SIZE;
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
          <ChildAvatar child={{ avatarId, color: colorField.value }} size={avatarSize} />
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

const useStyles = createStyles(({ radius }) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 34,
    borderRadius: radius.full,
  },
}));
