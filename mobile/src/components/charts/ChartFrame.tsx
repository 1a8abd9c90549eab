import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsTablet } from '../../theme/useIsTablet';
import { AXIS_LABEL_HEIGHT, ChartAxes, useAxisFontScale } from './ChartAxes';
import { computeChartLayout, PLOT_TOP, type ChartLayout } from './chartLayout';
import { ChartTooltip, type TooltipContent } from './ChartTooltip';
import { useColumnSelection } from './useColumnSelection';

const PLOT_HEIGHT = { phone: 112, tablet: 180 };

export interface ChartColumn {
  label: string;
  tooltip: TooltipContent;
}

interface ChartFrameProps {
  /** What a screen reader says in place of the chart. */
  summary: string;
  columns: ChartColumn[];
  maxValue: number;
  renderMarks: (layout: ChartLayout, selectedIndex: number | null) => ReactNode;
}

/** The grid, axes, selection and tooltip that every chart shares. */
export function ChartFrame({ summary, columns, maxValue, renderMarks }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const fontScale = useAxisFontScale();
  const plotHeight = useIsTablet() ? PLOT_HEIGHT.tablet : PLOT_HEIGHT.phone;
  const labels = columns.map(({ label }) => label);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: PLOT_TOP + plotHeight + AXIS_LABEL_HEIGHT }}
    >
      {width > 0 && (
        <Plot
          layout={computeChartLayout(labels, maxValue, { width, plotHeight, fontScale })}
          columns={columns}
          renderMarks={renderMarks}
        />
      )}
    </View>
  );
}

interface PlotProps extends Pick<ChartFrameProps, 'columns' | 'renderMarks'> {
  layout: ChartLayout;
}

function Plot({ layout, columns, renderMarks }: PlotProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { selectedIndex, gesture } = useColumnSelection(layout);
  const tooltip = selectedIndex !== null && columns[selectedIndex]?.tooltip;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.plot}>
        <Svg width={layout.width} height="100%">
          {layout.axisValues.map(layout.getY).map((y) => (
            <Line key={y} x1={layout.plotLeft} x2={layout.width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {renderMarks(layout, selectedIndex)}
        </Svg>
        <ChartAxes layout={layout} />
        {tooltip && <ChartTooltip {...tooltip} layout={layout} columnIndex={selectedIndex} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(() => ({
  plot: { flex: 1 },
}));
