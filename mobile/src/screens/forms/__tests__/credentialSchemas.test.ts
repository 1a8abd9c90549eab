import { emailSchema, inviteCodeSchema, newPasswordSchema, recoveryCodeSchema } from '../credentialSchemas';

describe('emailSchema', () => {
  it('ignores case and outer spaces', () => {
    expect(emailSchema.parse(' Alex@Example.COM ')).toBe('alex@example.com');
  });

  it.each(['', 'alex', 'alex@', 'alex@example', 'al ex@example.com'])('rejects %p', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});

describe('newPasswordSchema', () => {
  it.each([
    ['8 characters', 'a'.repeat(8)],
    ['72 bytes', 'é'.repeat(36)],
    ['outer spaces', ' secret '],
  ])('keeps a password of %s unchanged', (_description, password) => {
    expect(newPasswordSchema.parse(password)).toBe(password);
  });

  it.each([
    ['7 characters', 'a'.repeat(7)],
    ['7 emoji', '🍓'.repeat(7)],
    ['73 bytes', `${'é'.repeat(36)}a`],
  ])('rejects a password of %s', (_description, password) => {
    expect(newPasswordSchema.safeParse(password).success).toBe(false);
  });
});

describe('inviteCodeSchema', () => {
  it.each(['abcd2345', ' ABCD 2345\n', 'abcd-2345', 'ABCD–2345'])('normalises %p', (code) => {
    expect(inviteCodeSchema.parse(code)).toBe('ABCD2345');
  });

  it.each(['ABCD-234', 'ABCD-23456'])('rejects %p for its length', (code) => {
    expect(inviteCodeSchema.safeParse(code).success).toBe(false);
  });
});

describe('recoveryCodeSchema', () => {
  it('accepts the groups that the server issues', () => {
    expect(recoveryCodeSchema.parse('abcde-fghjk-mnpqr-stuvw')).toBe('ABCDEFGHJKMNPQRSTUVW');
  });
});
