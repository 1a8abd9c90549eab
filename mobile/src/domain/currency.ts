import type { Family } from './entities';

export type Currency = Pick<Family, 'currencyName' | 'currencySingular'>;

export const DEFAULT_CURRENCY = { currencyName: 'credits', currencySingular: 'credit' };

export const PRESET_CURRENCIES = [
  DEFAULT_CURRENCY,
  { currencyName: 'stars', currencySingular: 'star' },
  { currencyName: 'points', currencySingular: 'point' },
];

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** The regular English singular of `currencyName`, for a family that has not typed its own. */
export function deriveSingular(currencyName: string): string {
  return currencyName.replace(/([nr]{2})ies$/i, '$1y').replace(/([^s])s$/i, '$1');
}

/** "star" for an `amount` of 1 or -1, otherwise "stars". */
export function getCurrencyUnit(amount: number, currency: Currency): string {
  if (Math.abs(amount) !== 1) return currency.currencyName;
  return currency.currencySingular ?? deriveSingular(currency.currencyName);
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "+5", "−15" or "0". */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** "1 star" or "1,200 stars". */
export function formatCredits(amount: number, currency: Currency): string {
  return `${formatNumber(amount)} ${getCurrencyUnit(amount, currency)}`;
}
