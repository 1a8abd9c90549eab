import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { AVATAR_IDS } from '../../../catalog/avatars';
import { parseWholeNumber } from '../../../components/forms/wholeNumber';
import type { LocalDate } from '../../../domain/calendar';
import type { Child, HueName } from '../../../domain/entities';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { createTextSchema } from '../../../domain/validation';
import { useToday } from '../../../queries/time';
import { HUE_NAMES } from '../../../theme/palette';

const MAX_AGE = 25;
const PIN_PATTERN = /^\d{4}$/;
/** In this order, consecutive siblings get colours that are easy to tell apart. */
const DEFAULT_COLORS: HueName[] = ['violet', 'orange', 'teal', 'pink', 'blue', 'green', 'coral', 'gold'];

function createBirthYearSchema(today: LocalDate) {
  const currentYear = Number(today.slice(0, 4));
  const earliestYear = currentYear - MAX_AGE;
  const message = `Enter a year from ${earliestYear} to ${currentYear}`;
  return z
    .string()
    .transform(parseWholeNumber)
    .pipe(z.number(message).min(earliestYear, message).max(currentYear, message));
}

/** For an existing child, an empty `pin` keeps the current one. */
export function createChildSchema(today: LocalDate, isNewChild: boolean) {
  return z.object({
    name: createTextSchema(MAX_TEXT_LENGTH.childName, 'Enter a name'),
    birthYear: createBirthYearSchema(today),
    pin: z
      .string()
      .trim()
      .refine((pin) => PIN_PATTERN.test(pin) || (!isNewChild && pin === ''), 'Enter 4 digits'),
    avatarId: z.enum(AVATAR_IDS),
    color: z.enum(HUE_NAMES),
    displayMode: z.enum(['preReader', 'standard', 'teen']).nullable(),
  });
}

type ChildSchema = ReturnType<typeof createChildSchema>;
export type ChildFormValues = z.input<ChildSchema>;
export type ChildFormOutput = z.output<ChildSchema>;
export type ChildForm = UseFormReturn<ChildFormValues, unknown, ChildFormOutput>;

/** The typed birth year, or undefined while it is not valid. */
export function useBirthYear(control: ChildForm['control']): number | undefined {
  const birthYearText = useWatch({ control, name: 'birthYear' });
  return createBirthYearSchema(useToday()).safeParse(birthYearText).data;
}

/** The first of `options` that is not in `usedOptions`. Once all are used, they repeat in order. */
function pickUnusedOption<Option>(options: Option[], usedOptions: Option[]): Option | undefined {
  return (
    options.find((option) => !usedOptions.includes(option)) ?? options[usedOptions.length % options.length]
  );
}

export function buildNewChildValues(siblings: Child[]): Partial<ChildFormValues> {
  const usedAvatarIds = siblings.map(({ avatarId }) => avatarId);
  const usedColors = siblings.map(({ color }) => color);
  return {
    name: '',
    birthYear: '',
    pin: '',
    avatarId: pickUnusedOption(AVATAR_IDS, usedAvatarIds),
    color: pickUnusedOption(DEFAULT_COLORS, usedColors),
    displayMode: null,
  };
}

export function buildChildValues({ name, birthYear, avatarId, color, displayMode }: Child): ChildFormValues {
  return { name, birthYear: String(birthYear), pin: '', avatarId, color, displayMode };
}
