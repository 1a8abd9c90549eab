import { G, Rect } from 'react-native-svg';
import { stackSegments, type BarSegment } from './barSegments';
import { ChartFrame, type ChartColumn } from './ChartFrame';
import type { ChartLayout } from './chartLayout';

const BAR_SCALE = 0.6;
const MAX_BAR_WIDTH = 40;
const MAX_CORNER_RADIUS = 4;
const UNSELECTED_OPACITY = 0.3;

interface StackedBarChartProps {
  summary: string;
  bars: (ChartColumn & { segments: BarSegment[] })[];
}

export function StackedBarChart({ summary, bars }: StackedBarChartProps) {
  const totals = bars.map(({ segments }) => segments.reduce((total, { value }) => total + value, 0));

  function renderBars(layout: ChartLayout, selectedIndex: number | null) {
    const width = Math.min(MAX_BAR_WIDTH, layout.columnWidth * BAR_SCALE);
    const cornerRadius = Math.min(MAX_CORNER_RADIUS, width / 4);

    return bars.map(({ segments }, index) => (
      <G
        key={index}
        testID="chart-bar"
        opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
      >
        {stackSegments(segments, layout).map((rectangle) => (
          <Rect
            key={rectangle.fill}
            {...rectangle}
            // eslint-disable-next-line @typescript-eslint/no-deprecated -- only the transform prop of this name is deprecated
            x={layout.getX(index) - width / 2}
            width={width}
            rx={Math.min(cornerRadius, rectangle.height / 2)}
          />
        ))}
      </G>
    ));
  }

  return (
    <ChartFrame summary={summary} columns={bars} maxValue={Math.max(...totals)} renderMarks={renderBars} />
  );
}
