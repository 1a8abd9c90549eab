import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { FieldMessage } from './FieldMessage';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid' | 'secureTextEntry'> {
  label: string;
  error?: string;
  hint?: string;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
}

export function TextField({ label, error, hint, isSecret = false, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  const secretProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        variant="text"
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallLabel">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={error !== undefined}
        {...(isSecret && secretProps)}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: 6 },
}));
