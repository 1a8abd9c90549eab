import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { IANAZone } from 'luxon';

export function findZone(timeZone: string): RawTimeZone | undefined {
  return rawTimeZones.find(({ group }) => group.includes(timeZone));
}

/** Lower case and without accents or punctuation, so that "sao paulo" matches "São Paulo". */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[_/-]/g, ' ')
    .replace(/[^\p{L}\p{N} ]/gu, '');
}

function buildSearchText({ group, mainCities, countryName, alternativeName }: RawTimeZone): string {
  return normalizeForSearch([...group, ...mainCities, countryName, alternativeName].join(' '));
}

/** "New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** "United States · Eastern Time". Undefined for a zone of no country, such as UTC. */
export function describeTimeZone(timeZone: string): string | undefined {
  const zone = findZone(timeZone);
  return zone && `${zone.countryName} · ${zone.alternativeName}`;
}

/** An older phone does not know the newest zones. luxon caches the answer, which is slow on Hermes. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return IANAZone.create(timeZone).isValid;
}

/** True for two names of one zone too, such as "Asia/Kolkata" and "Asia/Calcutta". */
export function isSameTimeZone(first: string, second: string): boolean {
  return first === second || (findZone(first)?.group.includes(second) ?? false);
}

/** The zones whose cities, country or name contain every word of `query`, in alphabetical order. */
export function searchTimeZones(query: string): string[] {
  const words = normalizeForSearch(query).split(' ');
  return rawTimeZones
    .filter((zone) => {
      const searchText = buildSearchText(zone);
      return words.every((word) => searchText.includes(word));
    })
    .map(({ name }) => name)
    .sort((first, second) => (formatTimeZone(first) < formatTimeZone(second) ? -1 : 1));
}

/** Every zone once, starting with `pinnedZones`. */
export function listTimeZones(pinnedZones: string[]): string[] {
  const uniqueZones = pinnedZones.filter(
    (zone, index) => pinnedZones.findIndex((other) => isSameTimeZone(zone, other)) === index,
  );
  const pinnedNames = uniqueZones.map((zone) => findZone(zone)?.name);
  return [...uniqueZones, ...searchTimeZones('').filter((zone) => !pinnedNames.includes(zone))];
}
