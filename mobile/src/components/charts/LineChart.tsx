import { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartFrame, type ChartColumn } from './ChartFrame';
import { PLOT_TOP, type ChartLayout } from './chartLayout';

const MARKER_RADIUS = { min: 2, max: 4, selected: 5.5 };
const MARKER_SCALE = 0.28;
const STROKE_WIDTH = 2;
const AREA_OPACITY = 0.12;

interface LineChartProps {
  summary: string;
  points: (ChartColumn & { value: number })[];
}

export function LineChart({ summary, points }: LineChartProps) {
  const values = points.map(({ value }) => value);
  return (
    <ChartFrame
      summary={summary}
      columns={points}
      maxValue={Math.max(...values)}
      renderMarks={(layout, selectedIndex) => (
        <LineMarks values={values} layout={layout} selectedIndex={selectedIndex} />
      )}
    />
  );
}

interface LineMarksProps {
  values: number[];
  layout: ChartLayout;
  selectedIndex: number | null;
}

function LineMarks({ values, layout, selectedIndex }: LineMarksProps) {
  const { primary, surface } = useTheme().colors;
  const { getX, getY, plotBottom, columnWidth } = layout;
  const vertices = values.map((value, index) => ({ cx: getX(index), cy: getY(value) }));
  const selectedVertex = selectedIndex === null ? undefined : vertices[selectedIndex];

  const linePoints = vertices.map(({ cx, cy }) => `${cx},${cy}`).join(' ');
  const areaPoints = `${getX(0)},${plotBottom} ${linePoints} ${getX(values.length - 1)},${plotBottom}`;
  const markerRadius = Math.min(MARKER_RADIUS.max, columnWidth * MARKER_SCALE);
  const strokeProps = { stroke: primary, strokeWidth: STROKE_WIDTH };

  return (
    <>
      <Polygon points={areaPoints} fill={primary} fillOpacity={AREA_OPACITY} />
      <Polyline
        points={linePoints}
        fill="none"
        strokeLinejoin="round"
        strokeLinecap="round"
        {...strokeProps}
      />
      {markerRadius >= MARKER_RADIUS.min &&
        vertices.map((vertex, index) => (
          <Circle
            key={index}
            testID="chart-point"
            {...vertex}
            r={markerRadius}
            fill={surface}
            {...strokeProps}
          />
        ))}
      {selectedVertex && (
        <>
          <Line
            x1={selectedVertex.cx}
            x2={selectedVertex.cx}
            y1={PLOT_TOP}
            y2={plotBottom}
            stroke={primary}
            strokeDasharray="3 3"
          />
          <Circle {...selectedVertex} r={MARKER_RADIUS.selected} fill={primary} />
        </>
      )}
    </>
  );
}
