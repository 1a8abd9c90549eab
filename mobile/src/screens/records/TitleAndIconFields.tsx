import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { getCatalogIcon } from '../../catalog/icons';
import { suggestIcon } from '../../catalog/suggestIcon';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { GlossyIconTile } from '../../components/display/IconTile';
import { TextField } from '../../components/forms/TextField';
import { useTextBinding } from '../../components/forms/useTextBinding';
import { createStyles } from '../../theme/createStyles';
import { IconPickerSheet } from './IconPickerSheet';

interface TitleAndIconFieldsProps {
  placeholder: string;
}

/** In a form that starts without a title, the icon follows the typed title until the parent picks one. */
export function TitleAndIconFields({ placeholder }: TitleAndIconFieldsProps) {
  const styles = useStyles();
  const { control } = useFormContext<{ title: string; icon: string }>();
  const titleProps = useTextBinding({ control, name: 'title' });
  const { field: icon, formState } = useController({ control, name: 'icon' });
  const isBlankForm = formState.defaultValues?.title === '';
  const [shouldSuggestIcon, setShouldSuggestIcon] = useState(isBlankForm);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleTitleChange = (title: string) => {
    titleProps.onChangeText(title);
    if (shouldSuggestIcon) icon.onChange(suggestIcon(title) ?? formState.defaultValues?.icon);
  };

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleIconSelect = (name: string) => {
    icon.onChange(name);
    setShouldSuggestIcon(false);
    setIsPickerOpen(false);
  };

  return (
    <View style={styles.row}>
      <Touchable aria-label={`Change icon: ${getCatalogIcon(icon.value).label}`} onPress={openPicker}>
        <GlossyIconTile icon={icon.value} size={75} />
        <View style={styles.editBadge}>
          <Icon name="pencil" size={13} />
        </View>
      </Touchable>
      <View style={styles.title}>
        <TextField
          {...titleProps}
          label="Title"
          placeholder={placeholder}
          autoFocus={isBlankForm}
          autoComplete="off"
          returnKeyType="done"
          onChangeText={handleTitleChange}
        />
      </View>
      {isPickerOpen && (
        <IconPickerSheet
          selectedIcon={icon.value}
          onSelect={handleIconSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, marginLeft: spacing.lg },
  editBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
