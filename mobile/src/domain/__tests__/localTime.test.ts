import fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';
import { formatTimestamp } from '../calendar';
import { createLocalTimeFormatter } from '../localTime';

afterEach(() => jest.restoreAllMocks());

it('follows a clock change within a day', () => {
  const actual = ['2026-11-01T08:59:00.000Z', '2026-11-01T09:00:00.000Z'].map(
    createLocalTimeFormatter('America/Los_Angeles'),
  );

  expect(actual).toEqual(['2026-11-01 01:59:00', '2026-11-01 01:00:00']);
});

it.each(['UTC', 'Europe/London', 'Asia/Kathmandu', 'Australia/Lord_Howe'])(
  'agrees with luxon in %s',
  (zone) => {
    const formatLocalTime = createLocalTimeFormatter(zone);
    fc.assert(
      fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2030, 0) }), (time) => {
        const expected = DateTime.fromMillis(time, { zone }).toFormat('yyyy-LL-dd HH:mm:ss');
        expect(formatLocalTime(formatTimestamp(time))).toBe(expected);
      }),
    );
  },
);

it('looks up no further offset for a timestamp in the same week', () => {
  const formatLocalTime = createLocalTimeFormatter('Europe/London');
  formatLocalTime('2027-01-04T08:00:00.000Z');
  const getOffset = jest.spyOn(IANAZone.prototype, 'offset');

  formatLocalTime('2027-01-05T18:00:00.000Z');

  expect(getOffset).not.toHaveBeenCalled();
});
