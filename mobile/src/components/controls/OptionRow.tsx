import type { ReactNode } from 'react';
import { Icon } from '../display/Icon';
import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

const SELECTED_ICONS = { radio: 'radio-button-on', checkbox: 'checkmark-circle' } as const;

interface OptionRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  title,
  subtitle,
  leading,
  trailing,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={subtitle}
      feedback="fade"
      onPress={() => onPress()}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        trailing={
          <>
            {trailing}
            <Icon
              name={isSelected ? SELECTED_ICONS[role] : 'radio-button-off'}
              size={26}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
          </>
        }
      />
    </Touchable>
  );
}
