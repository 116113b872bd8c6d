import type { Language } from '@carnation/contract';
import { useEffect, useRef } from 'react';
import { useMe } from '@/api/me';
import { useSaveLanguage } from '@/api/settings';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/i18n/useLanguage';

/**
 * Saves the app's language to the account, for e-mails. It does so once per launch and change of
 * language, so that two devices with different languages do not overwrite each other in a loop.
 */
export function LanguageSynchronizer(): null {
  const language = useLanguage();
  const accountLanguage = useMe().language;
  const isOnline = useIsOnline();
  const { mutate: saveLanguage } = useSaveLanguage();
  const synchronizedLanguage = useRef<Language | null>(null);

  useEffect(() => {
    if (!isOnline || synchronizedLanguage.current === language) {
      return;
    }
    synchronizedLanguage.current = language;
    if (language !== accountLanguage) {
      saveLanguage(
        { language },
        {
          onError: () => {
            synchronizedLanguage.current = null;
          },
        },
      );
    }
  }, [language, accountLanguage, isOnline, saveLanguage]);

  return null;
}
