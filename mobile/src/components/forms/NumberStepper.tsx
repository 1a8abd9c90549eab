import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../controls/IconButton';
import { Coin } from '../display/Coin';
import { Text } from '../display/Text';
import { FieldMessage } from './FieldMessage';
import { InputBox } from './InputBox';
import { parseWholeNumber, type NumberRange } from './wholeNumber';

const COIN_SIZE = 24;
const BOX_PADDING = 28;
const DIGIT_WIDTH = 15;
const MIN_DIGIT_COUNT = 2;
const MAX_TEXT_LENGTH = 8;

export interface NumberStepperProps extends NumberRange {
  label: string;
  /** The text as typed; `createWholeNumberSchema` validates and converts it. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  hasCoin?: boolean;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function NumberStepper({
  label,
  value,
  onChangeText,
  min,
  max,
  hasCoin = false,
  error,
  hint,
  ...inputProps
}: NumberStepperProps) {
  const styles = useStyles();
  const number = parseWholeNumber(value);
  const width =
    BOX_PADDING + Math.max(value.length, MIN_DIGIT_COUNT) * DIGIT_WIDTH + (hasCoin ? COIN_SIZE : 0);

  const applyStep = (difference: number) => {
    const nextNumber = number === null ? min : Math.min(Math.max(number + difference, min), max);
    onChangeText(String(nextNumber));
  };

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
        <View style={styles.controls}>
          <IconButton
            icon="remove"
            accessibilityLabel={`Decrease ${label}`}
            isDisabled={number !== null && number <= min}
            onPress={() => applyStep(-1)}
          />
          <View style={{ width }}>
            <InputBox
              selectTextOnFocus
              aria-label={label}
              accessibilityHint={error ?? `From ${min} to ${max}`}
              inputMode="numeric"
              returnKeyType="done"
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={1.2}
              isInvalid={error !== undefined}
              leading={hasCoin && <Coin size={COIN_SIZE} />}
              value={value}
              onChangeText={onChangeText}
              style={styles.input}
              {...inputProps}
            />
          </View>
          <IconButton
            icon="add"
            accessibilityLabel={`Increase ${label}`}
            isDisabled={number !== null && number >= max}
            onPress={() => applyStep(1)}
          />
        </View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, textStyles }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    paddingHorizontal: spacing.xs,
    fontFamily: textStyles.sheetTitle.fontFamily,
    fontSize: textStyles.sheetTitle.fontSize,
    textAlign: 'center',
  },
}));
