import { buildGridRows } from '../layout/gridRows';

function listItemRows(sectionItems: string[][], columnCount: number) {
  const sections = sectionItems.map((items) => ({ heading: 'Heading', items }));
  return buildGridRows(sections, columnCount).map((row) => row.map(({ item }) => item ?? '-').join(''));
}

describe('buildGridRows', () => {
  it('pads the last row', () => {
    expect(listItemRows([['a', 'b', 'c']], 2)).toEqual(['ab', 'c-']);
  });

  it('puts two short sections in one row of a wide grid', () => {
    expect(listItemRows([['a', 'b'], ['c']], 4)).toEqual(['abc-']);
  });

  it('starts a row for a section that does not fit beside the previous one', () => {
    expect(listItemRows([['a'], ['b', 'c', 'd']], 3)).toEqual(['a--', 'bcd']);
  });

  it('starts a row after a section that spans several', () => {
    expect(listItemRows([['a', 'b', 'c', 'd'], ['e']], 3)).toEqual(['abc', 'd--', 'e--']);
  });

  it('starts a row for each section of a two-column grid', () => {
    expect(listItemRows([['a'], ['b']], 2)).toEqual(['a-', 'b-']);
  });
});
