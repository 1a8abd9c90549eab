import { getCalendars } from 'expo-localization';

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
