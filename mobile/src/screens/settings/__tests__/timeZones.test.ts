import {
  formatTimeZone,
  isSameTimeZone,
  isSupportedTimeZone,
  listTimeZones,
  searchTimeZones,
} from '../timeZones';

it('names a zone by its city', () => {
  expect(formatTimeZone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

it.each([
  ['a city other than its own', 'manchester', 'Europe/London'],
  ['its country', ' New ZEALAND ', 'Pacific/Auckland'],
  ['a city typed with accents', 'São Paulo', 'America/Sao_Paulo'],
  ['its IANA name', 'America/New_York', 'America/New_York'],
])('finds a zone by %s', (_description, query, expected) => {
  expect(searchTimeZones(query)).toContain(expected);
});

it('finds no zone for an unknown city', () => {
  expect(searchTimeZones('Hogsmeade')).toEqual([]);
});

it('treats a deprecated name as the same zone', () => {
  expect(isSameTimeZone('Asia/Calcutta', 'Asia/Kolkata')).toBe(true);
});

it('lists pinned zones first', () => {
  const pinnedZones = ['Europe/London', 'Asia/Tokyo'];

  expect(listTimeZones(pinnedZones).slice(0, 2)).toEqual(pinnedZones);
});

it('lists a zone once when it is pinned under two names', () => {
  const zones = listTimeZones(['Asia/Calcutta', 'Asia/Kolkata']);

  const actual = zones.filter((zone) => isSameTimeZone(zone, 'Asia/Kolkata'));

  expect(actual).toEqual(['Asia/Calcutta']);
});

it('does not support a zone that the runtime lacks', () => {
  expect(isSupportedTimeZone('Europe/Hogsmeade')).toBe(false);
});
