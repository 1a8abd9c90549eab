import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../display/Text';
import { AXIS_FONT_SIZE, formatAxisValue, type ChartLayout } from './chartLayout';

export const AXIS_LABEL_HEIGHT = 24;
const MAX_FONT_SCALE = 1.3;

export function useAxisFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** The labels of both axes. They are native text, which follows the system font scale as SVG text does not. */
export function ChartAxes({ layout }: { layout: ChartLayout }) {
  const styles = useStyles();
  const { axisValues, labels, plotLeft, getY } = layout;

  const renderText = (text: string) => (
    <Text
      variant="footnote"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={1}
      style={styles.text}
    >
      {text}
    </Text>
  );

  return (
    <>
      {axisValues.map((value) => (
        <View key={value} style={[styles.valueLabel, { top: getY(value), width: plotLeft }]}>
          {renderText(formatAxisValue(value))}
        </View>
      ))}
      {labels.map(({ text, left, width }) => (
        <View key={text} style={[styles.columnLabel, { left, width }]}>
          {renderText(text)}
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  text: { fontSize: AXIS_FONT_SIZE, lineHeight: 16 },
  valueLabel: {
    position: 'absolute',
    left: -spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'center',
    height: AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
  },
  columnLabel: { position: 'absolute', bottom: 0, alignItems: 'center' },
}));
