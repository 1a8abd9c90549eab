import { getCatalogIcon, ICON_GROUPS, searchIcons } from '../icons';

describe('icon catalog', () => {
  it('lists each icon once', () => {
    const names = ICON_GROUPS.flatMap((group) => group.icons.map((icon) => icon.name));

    expect(names).toEqual([...new Set(names)]);
  });

  it('returns the star for an unknown name', () => {
    const actual = getCatalogIcon('not-in-the-catalog');

    expect(actual.name).toBe('star');
  });

  it('finds an icon by keyword, ignoring case and outer spaces', () => {
    const actual = searchIcons('  HOOVER ').map((icon) => icon.name);

    expect(actual).toEqual(['vacuum']);
  });

  it('requires every word of the query to match', () => {
    const actual = searchIcons('walk dog').map((icon) => icon.name);

    expect(actual).toEqual(['dog-side']);
  });
});
