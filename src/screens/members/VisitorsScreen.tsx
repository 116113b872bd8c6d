import { VISIT_RETENTION_DAY_COUNT } from '@carnation/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitors } from '@/api/members';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { MemberRow } from '@/components/members/MemberRow';
import { PagedList } from '@/components/PagedList';
import { PrivacySwitch } from '@/components/profile/PrivacySwitch';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import { useFormat } from '@/hooks/useFormat';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import { createStyles } from '@/theme';

export function VisitorsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const visitors = useVisitors();
  const findMembersAction = useFindMembersAction();
  useScreenshotBlocking();

  const header = (
    <View style={styles.header}>
      <SettingsGroup>
        <PrivacySwitch field="invisible" icon={EyeOff} isPremiumOnly />
      </SettingsGroup>
      <AppText variant="overline">
        {t('members.visitors.period', { count: VISIT_RETENTION_DAY_COUNT })}
      </AppText>
    </View>
  );
  return (
    <Screen header={<ScreenHeader title={t('members.visitors.title')} />}>
      <PagedList
        query={visitors}
        header={header}
        getKey={visitor => visitor.id}
        renderItem={visitor => (
          <MemberRow
            member={visitor}
            trailing={<AppText variant="caption">{formatRelativeTime(visitor.at)}</AppText>}
          />
        )}
        empty={
          <EmptyState
            icon={Eye}
            title={t('members.visitors.emptyTitle')}
            message={t('members.visitors.emptyMessage')}
            action={findMembersAction}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
