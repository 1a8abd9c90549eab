import { z } from 'zod';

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
