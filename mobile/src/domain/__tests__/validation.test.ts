import { createTextSchema } from '../validation';

const schema = createTextSchema(10, 'Enter a name');

function getMessage(text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

it.each(['  Mary Jo ', 'Mary\nJo', 'Mary\u00A0 Jo', 'Mary Jo\u0000'])(
  'normalises %j to "Mary Jo"',
  (text) => {
    expect(schema.parse(text)).toBe('Mary Jo');
  },
);

it('counts an emoji as one character', () => {
  expect(getMessage('🍓'.repeat(10))).toBeUndefined();
});

it('names the limit for text that is too long', () => {
  expect(getMessage('a'.repeat(11))).toBe('Use 10 characters or fewer');
});

it('treats whitespace as empty', () => {
  expect(getMessage('   ')).toBe('Enter a name');
});
