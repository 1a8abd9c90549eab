import { createWholeNumberSchema } from '../wholeNumber';

const schema = createWholeNumberSchema({ min: 1, max: 1000 });

describe('createWholeNumberSchema', () => {
  it.each([
    ['1', 1],
    [' 12 ', 12],
    ['007', 7],
    ['1000', 1000],
    ['1,000', 1000],
  ])('converts %j to %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each(['', ' ', '0', '1001', '-5', '1.5', '1,5', '1e2', '1 2', 'five'])(
    'rejects %j and names the range',
    (text) => {
      const actual = schema.safeParse(text).error?.issues.map((issue) => issue.message);

      expect(actual).toEqual(['Enter a whole number from 1 to 1,000']);
    },
  );
});
