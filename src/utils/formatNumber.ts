import type { TFunction } from 'i18next';

const KILOMETERS_PER_MILE = 1.609344;

export interface NumberFormatters {
  usesMiles: boolean;
  formatNumber: (value: number) => string;
  /** `currency` is an ISO 4217 code. */
  formatCurrency: (amount: number, currency: string) => string;
  /** "999", "1.2K", "34K", "1.2M". Rounds down. */
  formatCount: (count: number) => string;
  /** Whole kilometres or miles, and at least 1. */
  formatDistance: (distanceKm: number) => string;
}

export function createNumberFormatters(
  t: TFunction,
  locale: string,
  usesMiles: boolean,
): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(locale);

  // Hermes on iOS does not implement the "compact" notation.
  function formatMultiple(count: number, unit: number): string {
    const tenths = Math.floor((count * 10) / unit);
    return numberFormat.format(tenths < 100 ? tenths / 10 : Math.floor(tenths / 10));
  }

  return {
    usesMiles,
    formatNumber: value => numberFormat.format(value),
    formatCurrency: (amount, currency) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    formatCount: count => {
      if (count < 1000) {
        return numberFormat.format(count);
      }
      return count < 1_000_000
        ? t('common.count.thousands', { value: formatMultiple(count, 1000) })
        : t('common.count.millions', { value: formatMultiple(count, 1_000_000) });
    },
    formatDistance: distanceKm => {
      const distance = usesMiles ? distanceKm / KILOMETERS_PER_MILE : distanceKm;
      const value = numberFormat.format(Math.max(1, Math.round(distance)));
      return usesMiles
        ? t('common.distance.miles', { value })
        : t('common.distance.kilometers', { value });
    },
  };
}
