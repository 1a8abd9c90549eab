import { z } from 'zod';
import { createWholeNumberSchema } from '../../components/forms/wholeNumber';
import { INTEGER_RANGE } from '../../domain/limits';

/** Empty text means no limit. */
const ageLimitSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text))
  .pipe(createWholeNumberSchema(INTEGER_RANGE.age).nullable());

export const ageRangeSchema = z
  .object({ minAge: ageLimitSchema, maxAge: ageLimitSchema })
  .refine(({ minAge, maxAge }) => minAge === null || maxAge === null || minAge <= maxAge, {
    path: ['maxAge'],
    error: "Can't be below the youngest age",
  });
