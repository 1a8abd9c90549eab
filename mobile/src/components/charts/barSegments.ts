import type { ChartLayout } from './chartLayout';

const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 2;

export interface BarSegment {
  value: number;
  color: string;
}

/** Stacks the non-zero segments from the baseline up. A very small value keeps a visible height. */
export function stackSegments(segments: BarSegment[], { getY }: Pick<ChartLayout, 'getY'>) {
  const rectangles: { y: number; height: number; fill: string }[] = [];
  let total = 0;

  for (const { value, color } of segments.filter((segment) => segment.value > 0)) {
    const previousRectangle = rectangles.at(-1);
    const bottom = previousRectangle ? previousRectangle.y - SEGMENT_GAP : getY(0);
    total += value;
    const y = Math.min(getY(total), bottom - MIN_SEGMENT_HEIGHT);
    rectangles.push({ y, height: bottom - y, fill: color });
  }
  return rectangles;
}
