import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const clearButton = (
    <IconButton
      variant="text"
      icon="close-circle"
      accessibilityLabel="Clear"
      onPress={() => onChangeText('')}
    />
  );

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={value !== '' && clearButton}
    />
  );
}
