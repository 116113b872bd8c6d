import { QUEUE_NAMES, type QueueName } from '@carnation/contract';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQueueSummary } from '@/api/moderation';
import { Banner } from '@/components/Banner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';
import { CENTERED_COLUMN } from './consoleLayout';
import { CONSOLE_GROUPS, CONSOLE_SECTIONS } from './consoleSections';
import { QueueTile } from './QueueTile';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useQueueSummary();
  const openQueue = (queueName: QueueName): void =>
    navigation.navigate('ModerationQueue', { queueName });

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('moderation.title')} />}
      onRefresh={query.refetch}
      contentStyle={CENTERED_COLUMN}
    >
      <QueryView query={query} skeleton="rows" isPadded={false}>
        {summary => (
          <>
            {summary.urgentReportCount > 0 && (
              <Banner
                variant="danger"
                icon={Siren}
                title={t('moderation.urgentReports', { count: summary.urgentReportCount })}
                message={t('moderation.urgentHint')}
                action={{ label: t('moderation.reviewNow'), onPress: () => openQueue('reports') }}
              />
            )}
            <View style={styles.tiles}>
              {QUEUE_NAMES.map(queueName => (
                <QueueTile
                  key={queueName}
                  queueName={queueName}
                  queue={summary[queueName]}
                  onPress={() => openQueue(queueName)}
                />
              ))}
            </View>
          </>
        )}
      </QueryView>
      {CONSOLE_GROUPS.map(group => (
        <SettingsGroup key={group} title={t(`moderation.groups.${group}`)}>
          {CONSOLE_SECTIONS[group].map(({ route, titleKey, icon }) => (
            <SettingsRow
              key={route}
              title={t(titleKey)}
              icon={icon}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
