import { z } from 'zod';
import { formatNumber } from '../../domain/currency';

export interface NumberRange {
  min: number;
  max: number;
}

const WHOLE_NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;

/** Parses digits with optional outer spaces and thousands separators. Returns `null` for any other text. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  return WHOLE_NUMBER_PATTERN.test(trimmedText) ? Number(trimmedText.replaceAll(',', '')) : null;
}

/** Returns a schema that converts the text of a `NumberStepper` to a number from `min` to `max`. */
export function createWholeNumberSchema({ min, max }: NumberRange) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}`;
  return z.string().transform(parseWholeNumber).pipe(z.number(message).min(min, message).max(max, message));
}
