import {
  RIGHTS_TOPICS,
  type CountryRights,
  type RightsTopic,
  type RightsTopicValue,
} from '@carnation/contract';
import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LegalSituationPanel } from '@/components/rights/LegalSituationPanel';
import { SettingsGroup } from '@/components/SettingsGroup';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';

const RIGHT_APPEARANCES = {
  yes: { icon: Check, tone: 'success' },
  no: { icon: X, tone: 'danger' },
  varies_by_region: { icon: MapIcon, tone: 'warning' },
  unknown: { icon: Minus, tone: 'secondary' },
} as const;

/** For a restriction, "yes" is the adverse value and "no" only means that none is known. */
const RESTRICTION_APPEARANCES = {
  ...RIGHT_APPEARANCES,
  yes: { icon: TriangleAlert, tone: 'danger' },
  no: { icon: X, tone: 'body' },
} as const;

export function RightsOverview({ rights }: { rights: CountryRights }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { statusFlags, note, updatedAt } = rights;
  const date = formatDate(updatedAt.slice(0, 'YYYY-MM-DD'.length));
  return (
    <>
      <LegalSituationPanel
        situation={statusFlags}
        note={note}
        caption={t('rights.dateAndDisclaimer', { date })}
      />
      <SettingsGroup
        footnote={statusFlags.sameSexActs === 'legal' ? t('rights.legalCaveat') : undefined}
      >
        {RIGHTS_TOPICS.map(topic => (
          <TopicRow key={topic} topic={topic} value={statusFlags[topic]} />
        ))}
      </SettingsGroup>
    </>
  );
}

function TopicRow({ topic, value }: { topic: RightsTopic; value: RightsTopicValue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = (
    topic === 'expressionRestricted' ? RESTRICTION_APPEARANCES : RIGHT_APPEARANCES
  )[value];
  const texts = { label: t(`rights.topics.${topic}`), value: t(`rights.values.${value}`) };
  return (
    <View accessible role="group" aria-label={t('common.labelWithValue', texts)} style={styles.row}>
      <AppText tone="default" style={styles.label}>
        {texts.label}
      </AppText>
      <Icon icon={icon} size={16} tone={tone} />
      <AppText variant="bodyStrong" tone={tone} style={styles.value}>
        {texts.value}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '45%' },
}));
