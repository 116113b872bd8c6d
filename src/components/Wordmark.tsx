import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';

interface WordmarkProps {
  size?: number;
  tone?: Tone;
}

export function Wordmark({ size = 24, tone = 'primary' }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  const { fonts } = useTheme();
  return (
    <AppText
      tone={tone}
      allowFontScaling={false}
      style={{ fontFamily: fonts.display, fontSize: size, lineHeight: size * 1.3 }}
    >
      {t('common.appName')}
    </AppText>
  );
}
