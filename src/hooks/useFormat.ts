import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { getFormatLocale } from '@/i18n/languageStore';
import { createDateFormatters, type DateFormatters } from '@/utils/formatDate';
import { createNumberFormatters, type NumberFormatters } from '@/utils/formatNumber';

type Formatters = DateFormatters & NumberFormatters;

const formattersByLanguage = new Map<string, Formatters>();

// The device's time zone, region and clock format can change while the app is in the background.
AppState.addEventListener('change', () => formattersByLanguage.clear());

function createFormatters(t: TFunction, language: string): Formatters {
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
  const { t, i18n } = useTranslation();
  const formatters = formattersByLanguage.get(i18n.language) ?? createFormatters(t, i18n.language);
  formattersByLanguage.set(i18n.language, formatters);
  return formatters;
}
