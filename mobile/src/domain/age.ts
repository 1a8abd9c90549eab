import type { LocalDate } from './calendar';
import type { Child, DisplayMode, Task } from './entities';

const MAX_PRE_READER_AGE = 5;
const MIN_TEEN_AGE = 13;

/** The age that the child reaches in the year of `date`: only the birth year is stored. */
export function getAge(child: Pick<Child, 'birthYear'>, date: LocalDate): number {
  return Number(date.slice(0, 4)) - child.birthYear;
}

export function isInAgeRange(age: number, { minAge, maxAge }: Pick<Task, 'minAge' | 'maxAge'>): boolean {
  return (minAge === null || age >= minAge) && (maxAge === null || age <= maxAge);
}

export function getDisplayMode(
  child: Pick<Child, 'birthYear' | 'displayMode'>,
  date: LocalDate,
): DisplayMode {
  if (child.displayMode !== null) return child.displayMode;
  const age = getAge(child, date);
  if (age <= MAX_PRE_READER_AGE) return 'preReader';
  return age >= MIN_TEEN_AGE ? 'teen' : 'standard';
}
