import { LANGUAGES } from '@carnation/contract';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, type LanguagePreference } from '@/i18n/languages';
import { useLanguage } from '@/i18n/useLanguage';
import { usePreferencesStore } from '@/stores/preferences';
import type { Tone } from '@/theme';
import { ChoicePicker } from './ChoicePicker';
import { waitForModalDismissal } from './modalQueue';

interface LanguagePickerProps {
  /** Renders a compact button in this tone instead of a settings row. */
  buttonTone?: Tone;
}

export function LanguagePicker({ buttonTone }: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const activeLanguage = useLanguage();
  const { language, setLanguage } = usePreferencesStore();

  async function changeLanguage(preference: LanguagePreference): Promise<void> {
    // A change of direction reloads the app, which must not happen under a native modal.
    await waitForModalDismissal();
    setLanguage(preference);
  }

  return (
    <ChoicePicker
      icon={Languages}
      title={t('settings.language.title')}
      footnote={`${t('settings.language.footnote')} ${t('settings.language.restartHint')}`}
      options={[
        { value: 'system', label: t('settings.systemDefault') },
        ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={language}
      onChange={changeLanguage}
      button={buttonTone && { label: LANGUAGE_NAMES[activeLanguage], tone: buttonTone }}
    />
  );
}
