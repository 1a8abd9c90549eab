const MAX_STEP_COUNT = 8;

/** Evenly spaced whole numbers after `start`, up or down to and including `end`. */
export function listCountUpValues(start: number, end: number): number[] {
  const stepCount = Math.min(Math.abs(end - start), MAX_STEP_COUNT);
  const step = (end - start) / stepCount;
  return Array.from({ length: stepCount }, (_, index) => Math.round(start + step * (index + 1)));
}
