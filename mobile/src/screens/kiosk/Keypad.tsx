import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { PIN_PICTURES, type Digit } from '../../catalog/pinPictures';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/display/Icon';
import { PinPicture } from '../../components/display/PinPictures';
import { Text } from '../../components/display/Text';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { RaisedButton } from './RaisedButton';
import { usePinPadMetrics } from './usePinPadMetrics';

const UPPER_DIGITS: Digit[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const COLUMN_COUNT = 3;
const CORNER_SCALE = 0.3;
const PICTURE_SCALE = 0.62;
const ICON_SCALE = 0.44;

interface KeypadProps {
  hasPictures: boolean;
  isDisabled: boolean;
  onDigit: (digit: Digit) => void;
  onDelete: () => void;
  /** Adds a confirm key, for a PIN of unknown length. */
  onConfirm?: () => void;
}

export function Keypad({ hasPictures, isDisabled, onDigit, onDelete, onConfirm }: KeypadProps) {
  const styles = useStyles();
  const { coin } = useTheme();
  const { keyWidth, keyHeight, keyGap } = usePinPadMetrics();
  const keyShape = { width: keyWidth, height: keyHeight, borderRadius: keyHeight * CORNER_SCALE };
  const iconSize = keyHeight * ICON_SCALE;
  // The surplus gap prevents pixel rounding from wrapping the third key.
  const gridStyle = { width: COLUMN_COUNT * (keyWidth + keyGap), gap: keyGap };

  const renderDigitKey = (digit: Digit) => (
    <RaisedButton
      key={digit}
      aria-label={digit}
      accessibilityHint={hasPictures ? PIN_PICTURES[digit].label : undefined}
      disabled={isDisabled}
      hitSlop={keyGap / 2}
      onPress={() => onDigit(digit)}
      style={keyShape}
    >
      {hasPictures && <PinPicture digit={digit} size={keyHeight * PICTURE_SCALE} />}
      <Text
        variant={hasPictures ? 'label' : 'display'}
        color={hasPictures ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.2}
        style={hasPictures && styles.cornerDigit}
      >
        {digit}
      </Text>
    </RaisedButton>
  );

  const deleteKey = (
    <Touchable
      aria-label="Delete"
      disabled={isDisabled}
      onPress={onDelete}
      style={[styles.flatKey, keyShape]}
    >
      <Icon name="backspace" size={iconSize} color="onScene" />
    </Touchable>
  );

  const confirmKey = onConfirm && (
    <RaisedButton
      aria-label="Confirm"
      disabled={isDisabled}
      onPress={onConfirm}
      style={[styles.confirmKey, keyShape]}
    >
      <MaterialCommunityIcons aria-hidden name="check-bold" size={iconSize} color={coin.text} />
    </RaisedButton>
  );

  return (
    <View style={[styles.grid, gridStyle, isDisabled && styles.disabled]}>
      {UPPER_DIGITS.map(renderDigitKey)}
      {confirmKey ? deleteKey : <View style={keyShape} />}
      {renderDigitKey('0')}
      {confirmKey ?? deleteKey}
    </View>
  );
}

const useStyles = createStyles(({ coin, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  disabled: { opacity: 0.25 },
  flatKey: { alignItems: 'center', justifyContent: 'center' },
  confirmKey: { backgroundColor: coin.fill },
  cornerDigit: { position: 'absolute', top: spacing.xs, left: spacing.sm + 2 },
}));
