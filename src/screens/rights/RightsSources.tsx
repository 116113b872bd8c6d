import type { CountryRights } from '@carnation/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { openWebLink } from '@/components/openWebLink';
import { SettingsGroup } from '@/components/SettingsGroup';
import { createStyles } from '@/theme';

export function RightsSources({ rights }: { rights: CountryRights }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'rights.sources' });
  const styles = useStyles();
  const { sources, asOfYear, isEdited } = rights;
  const sentences = [
    asOfYear && t('asOfYear', { year: asOfYear }),
    isEdited && t('edited'),
    t('disclaimer'),
    sources.length > 0 && t('browserHistory'),
  ];
  return (
    <SettingsGroup title={t('title')} footnote={sentences.filter(Boolean).join(' ')}>
      {sources.length === 0 && (
        <AppText tone="secondary" style={styles.empty}>
          {t('none')}
        </AppText>
      )}
      {sources.map(({ name, url }) => (
        <AppPressable key={url} role="link" onPress={() => openWebLink(url)} style={styles.link}>
          <AppText style={styles.name}>{name}</AppText>
          <Icon icon={ExternalLink} size={16} tone="secondary" isDirectional />
        </AppPressable>
      ))}
    </SettingsGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  empty: { paddingVertical: spacing.md },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1 },
}));
