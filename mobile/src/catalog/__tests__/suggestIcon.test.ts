import { suggestIcon } from '../suggestIcon';

describe('suggestIcon', () => {
  it.each([
    ['Take out the BINS!', 'trash-can'],
    ['Water the plants', 'watering-can'],
    ['Hoover the stairs', 'vacuum'],
  ])('suggests for "%s" the icon %s', (title, expected) => {
    expect(suggestIcon(title)).toBe(expected);
  });

  it.each(['', 'the', 'Zzz'])('suggests nothing for "%s"', (title) => {
    expect(suggestIcon(title)).toBeUndefined();
  });
});
