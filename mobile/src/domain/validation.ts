import { z } from 'zod';
import { formatNumber } from './currency';
import type { IntegerRange } from './limits';

/** Line breaks and other control characters, which arrive with pasted text, become one space. */
function normalizeText(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Single-line text that may be empty. Length counts code points, as on the server. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => Array.from(text).length <= maxLength, `Use ${maxLength} characters or fewer`);
}

export function createTextSchema(maxLength: number, emptyMessage: string) {
  return createOptionalTextSchema(maxLength).min(1, emptyMessage);
}

/** Parses "12", " 12 ", "1,000", "1 000" and full-width digits. Returns NaN for anything else, "1,5" included. */
export function parseWholeNumber(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

/** A typed whole number: the input is the field's text and the output is the number. */
export function createIntegerSchema({ min, max }: IntegerRange) {
  const message = `Enter a number from ${formatNumber(min)} to ${formatNumber(max)}`;
  return z.string().transform(parseWholeNumber).pipe(z.number(message).min(min, message).max(max, message));
}
