import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { getFormatLocale } from '@/i18n/languageStore';
import { useLanguage } from '@/i18n/useLanguage';
import { createDateFormatters, type DateFormatters } from '@/utils/formatDate';
import { createNumberFormatters, type NumberFormatters } from '@/utils/formatNumber';

type Formatters = DateFormatters & NumberFormatters;

const formattersByLanguage = new Map<string, Formatters>();

// The device's time zone, region and clock format can change while the app is in the background.
AppState.addEventListener('change', () => formattersByLanguage.clear());

function createFormatters(language: string): Formatters {
  const t = i18n.getFixedT(language);
  const [{ regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const locale = getFormatLocale(language);
  return {
    ...createDateFormatters(t, locale, uses24hourClock),
    ...createNumberFormatters(t, locale, regionCode === 'US' || regionCode === 'GB'),
  };
}

/** Returns the formatters for the app's language and the device's region. */
export function useFormat(): Formatters {
  const language = useLanguage();
  const formatters = formattersByLanguage.get(language) ?? createFormatters(language);
  formattersByLanguage.set(language, formatters);
  return formatters;
}
