import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduledChallenges } from '@/api/challenge';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';

export function ChallengeScheduleScreen({
  navigation,
}: ScreenProps<'ChallengeSchedule'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const challenges = useScheduledChallenges();
  return (
    <Screen header={<ScreenHeader title={t('challenge.editor.title')} />}>
      <PagedList
        query={challenges}
        hasFloatingButton
        header={
          <AppText variant="caption" style={styles.explanation}>
            {t('challenge.editor.explanation')}
          </AppText>
        }
        getKey={challenge => challenge.id}
        renderItem={challenge => (
          <ListRow
            title={formatDate(challenge.date, 'weekdayDate')}
            subtitle={challenge.prompt}
            numberOfLines={3}
            leading={<IconTile icon={Flame} />}
            trailing={challenge.hasEntries && <Badge label={t('challenge.editor.answered')} />}
            hasChevron={!challenge.hasEntries}
            onPress={
              challenge.hasEntries
                ? undefined
                : () => navigation.navigate('ChallengeForm', { challenge })
            }
          />
        )}
        empty={<EmptyState icon={Flame} title={t('challenge.editor.create')} />}
      />
      <FloatingButton
        icon={Plus}
        label={t('challenge.editor.create')}
        onPress={() => navigation.navigate('ChallengeForm')}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  explanation: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
