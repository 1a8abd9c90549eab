import { z } from 'zod';
import type { Currency } from '../../domain/currency';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { createOptionalTextSchema, createTextSchema } from '../../domain/validation';

export const familyNameSchema = z.object({
  name: createTextSchema(MAX_TEXT_LENGTH.familyName, 'Enter a name for your family'),
});

export const currencySchema = z.object({
  currencyName: createTextSchema(MAX_TEXT_LENGTH.currencyName, 'Enter a name, like gems'),
  currencySingular: createOptionalTextSchema(MAX_TEXT_LENGTH.currencyName),
});

export type CurrencyValues = z.infer<typeof currencySchema>;

/** An empty singular is stored as null, so that it is derived from the name. */
export function buildCurrency({ currencyName, currencySingular }: CurrencyValues): Currency {
  return { currencyName, currencySingular: currencySingular || null };
}
