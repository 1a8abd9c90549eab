import fc from 'fast-check';
import { computeChartLayout, formatAxisValue, listAxisValues, PLOT_TOP } from '../chartLayout';

const ROUNDING_TOLERANCE = 0.001;

const maxValues = fc.oneof(fc.nat(200), fc.nat(50_000_000));

/** From a card on a 320 pt phone to one on a tablet, at every font scale that an axis allows. */
const charts = fc
  .record({
    columnCount: fc.integer({ min: 7, max: 90 }),
    label: fc.constantFrom('Wed', '6 Jan', '28 Dec'),
    maxValue: maxValues,
    width: fc.integer({ min: 254, max: 1100 }),
    fontScale: fc.constantFrom(0.85, 1, 1.15, 1.3),
  })
  .map(({ columnCount, label, maxValue, ...dimensions }) => ({
    columnCount,
    maxValue,
    ...computeChartLayout(Array<string>(columnCount).fill(label), maxValue, {
      ...dimensions,
      plotHeight: 112,
    }),
  }));

describe('listAxisValues', () => {
  it.each([
    { maxValue: 0, expected: [0, 1, 2] },
    { maxValue: 3, expected: [0, 1, 2, 3] },
    { maxValue: 15, expected: [0, 5, 10, 15] },
    { maxValue: 81, expected: [0, 50, 100] },
    { maxValue: 12_345, expected: [0, 5000, 10_000, 15_000] },
  ])('returns $expected for $maxValue', ({ maxValue, expected }) => {
    expect(listAxisValues(maxValue)).toEqual(expected);
  });

  it('steps by 1, 2 or 5 times a power of ten', () => {
    fc.assert(
      fc.property(maxValues, (maxValue) => {
        expect(String(listAxisValues(maxValue)[1])).toMatch(/^[125]0*$/);
      }),
    );
  });

  it('returns at most five values', () => {
    fc.assert(
      fc.property(maxValues, (maxValue) => {
        expect(listAxisValues(maxValue).length).toBeLessThanOrEqual(5);
      }),
    );
  });
});

it.each([
  { value: 500, expected: '500' },
  { value: 1500, expected: '1.5k' },
  { value: 2_000_000, expected: '2m' },
])('formats the axis value $value as $expected', ({ value, expected }) => {
  expect(formatAxisValue(value)).toBe(expected);
});

describe('computeChartLayout', () => {
  it('keeps labels apart and inside the chart', () => {
    fc.assert(
      fc.property(charts, ({ labels, width }) => {
        for (const [index, label] of labels.entries()) {
          const nextLeft = labels[index + 1]?.left ?? width;
          expect(label.left).toBeGreaterThanOrEqual(0);
          expect(label.left + label.width).toBeLessThan(nextLeft + ROUNDING_TOLERANCE);
        }
      }),
    );
  });

  it('keeps at least two labels', () => {
    fc.assert(
      fc.property(charts, ({ labels }) => {
        expect(labels.length).toBeGreaterThanOrEqual(2);
      }),
    );
  });

  it('labels all seven weekdays on the narrowest phone', () => {
    const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

    const { labels } = computeChartLayout(weekdays, 150, { width: 254, plotHeight: 112, fontScale: 1 });

    expect(labels.map(({ text }) => text)).toEqual(weekdays);
  });

  it('keeps the highest value inside the plot', () => {
    fc.assert(
      fc.property(charts, ({ getY, maxValue }) => {
        expect(getY(maxValue)).toBeGreaterThanOrEqual(PLOT_TOP);
      }),
    );
  });

  it('maps the centre of a column back to its index', () => {
    fc.assert(
      fc.property(charts, fc.nat(), ({ getIndex, getX, columnCount }, number) => {
        const expected = number % columnCount;
        expect(getIndex(getX(expected))).toBe(expected);
      }),
    );
  });

  it('maps a position outside the plot to the nearest column', () => {
    fc.assert(
      fc.property(charts, ({ getIndex, width, columnCount }) => {
        expect([getIndex(-50), getIndex(width + 50)]).toEqual([0, columnCount - 1]);
      }),
    );
  });
});
