import { createStyles } from '../../theme/createStyles';
import { ChildAvatar, type ChildAppearance } from '../display/ChildAvatar';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A selected checkbox also shows a tick. */
  role?: 'radio' | 'checkbox';
  child?: ChildAppearance;
}

export function Chip({ label, isSelected, onPress, role = 'radio', child }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {child && <ChildAvatar child={child} size={24} />}
      <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {isSelected && role === 'checkbox' && <Icon name="checkmark" size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, touchSize }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: touchSize.icon,
    maxWidth: 220,
    minHeight: touchSize.icon,
    paddingHorizontal: 9,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1, paddingHorizontal: 3 },
}));
