export const AXIS_FONT_SIZE = 12;
/** Keeps the highest axis label and point inside the chart. */
export const PLOT_TOP = 10;

const INTERVAL_COUNT = { min: 2, max: 4 };
const ROUND_MULTIPLIERS = [1, 2, 5];
/** The mean advance of the axis font, in ems, rounded up. */
const CHARACTER_WIDTH = 0.62;
const LABEL_PADDING = 8;

/** Whole, round values from 0 to at least `maxValue`, such as 0, 20, 40, 60. */
export function listAxisValues(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / INTERVAL_COUNT.max);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (ROUND_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(INTERVAL_COUNT.min, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** "500", "1.5k" or "2m". */
export function formatAxisValue(value: number): string {
  if (value >= 1_000_000) return `${value / 1_000_000}m`;
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

function estimateLabelWidth(texts: string[], fontScale: number): number {
  const maxLength = Math.max(...texts.map((text) => text.length));
  return Math.ceil(maxLength * CHARACTER_WIDTH * AXIS_FONT_SIZE * fontScale) + LABEL_PADDING;
}

interface ChartDimensions {
  width: number;
  plotHeight: number;
  fontScale: number;
}

/** Divides the plot into one column per label, and keeps as many evenly spaced labels as fit. */
export function computeChartLayout(columnLabels: string[], maxValue: number, dimensions: ChartDimensions) {
  const { width, plotHeight, fontScale } = dimensions;
  const axisValues = listAxisValues(maxValue);
  const plotLeft = estimateLabelWidth(axisValues.map(formatAxisValue), fontScale);
  const plotBottom = PLOT_TOP + plotHeight;
  const columnWidth = (width - plotLeft) / columnLabels.length;
  const lastIndex = columnLabels.length - 1;

  const getX = (index: number) => plotLeft + (index + 0.5) * columnWidth;
  const getY = (value: number) => plotBottom - (plotHeight * value) / Math.max(...axisValues);
  const getIndex = (x: number) => Math.max(0, Math.min(lastIndex, Math.floor((x - plotLeft) / columnWidth)));

  const labelWidth = estimateLabelWidth(columnLabels, fontScale);
  const labelStride = Math.ceil(labelWidth / columnWidth);
  // Counting from the end labels the most recent column that has room.
  const labels = columnLabels
    .map((text, index) => ({ text, left: getX(index) - labelWidth / 2, width: labelWidth }))
    .filter(({ left }) => left >= 0 && left + labelWidth <= width)
    .filter((_, index, candidates) => (candidates.length - 1 - index) % labelStride === 0);

  return { width, plotLeft, plotBottom, columnWidth, axisValues, labels, getX, getY, getIndex };
}

export type ChartLayout = ReturnType<typeof computeChartLayout>;
