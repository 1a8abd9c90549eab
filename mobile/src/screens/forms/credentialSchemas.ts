import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt reads no further, and the server refuses a password that it would have to truncate. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const INVITE_CODE_LENGTH = 8;
const RECOVERY_CODE_LENGTH = 20;

const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

export const currentPasswordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `That's too long. Use up to ${MAX_PASSWORD_BYTES} characters, or fewer with accents or emoji.`,
  );

/** Ignores case, whitespace and every kind of dash, which a keyboard or a message app may substitute. */
function createCodeSchema(length: number, codeName: string) {
  return z
    .string()
    .overwrite((code) => code.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
    .min(1, `Enter the ${codeName}`)
    .length(length, `The ${codeName} has ${length} letters and numbers`);
}

export const inviteCodeSchema = createCodeSchema(INVITE_CODE_LENGTH, 'invite code');
export const recoveryCodeSchema = createCodeSchema(RECOVERY_CODE_LENGTH, 'recovery code');
