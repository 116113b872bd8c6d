import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import { showNotice } from './notices';

/** Opens an http, https or `www.` address in the system browser. */
export function openWebLink(url: string): void {
  // Android matches URL schemes case-sensitively.
  const normalizedUrl = url
    .replace(/^www\./i, 'https://www.')
    .replace(/^https?/i, scheme => scheme.toLowerCase());
  Linking.openURL(normalizedUrl).catch(() =>
    showNotice(i18n.t('common.linkFailed'), { variant: 'danger' }),
  );
}
