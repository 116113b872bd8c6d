import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMe, useMe } from '@/api/me';
import { useOwnAppeal } from '@/api/moderation';
import { AccountActions } from '@/components/account/AccountActions';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { showErrorNotice, showNotice } from '@/components/notices';
import { QueryView } from '@/components/QueryView';
import { QuotedText } from '@/components/QuotedText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { Wordmark } from '@/components/Wordmark';
import { hasErrorCode } from '@/utils/apiError';
import { formatDecisionReason } from '@/utils/decisionReasons';
import { AppealForm } from './AppealForm';

export function BannedScreen(): ReactElement {
  const { t } = useTranslation();
  const { statusReason } = useMe();
  const query = useOwnAppeal();

  // A banned account has no socket. The polled appeal answers `forbidden` once the ban is lifted.
  useEffect(() => {
    if (hasErrorCode(query.error, 'forbidden')) {
      void refreshMe();
    }
  }, [query.error]);

  async function checkForAnswer(): Promise<void> {
    const { data, error } = await query.refetch();
    if (error && !hasErrorCode(error, 'forbidden')) {
      showErrorNotice(error);
    } else if (!error && data?.appeal?.state === 'open') {
      showNotice(t('moderation.banned.noAnswer'), { variant: 'info' });
    }
  }

  return (
    <Screen
      isScrollable
      onRefresh={query.refetch}
      header={
        <ScreenHeader variant="large">
          <Wordmark />
        </ScreenHeader>
      }
    >
      <TwoToneTitle>{t('moderation.banned.title')}</TwoToneTitle>
      <AppText>{t('moderation.banned.message')}</AppText>
      <QuotedText
        label={t('moderation.appeals.banReason')}
        text={formatDecisionReason(t, statusReason)}
        isTinted
      />
      <QueryView query={query} skeleton="text" isPadded={false}>
        {({ appeal }) =>
          appeal ? (
            <>
              <QuotedText label={t('moderation.banned.appealLabel')} text={appeal.text} />
              <QuotedText
                label={t('moderation.banned.declinedTitle')}
                text={formatDecisionReason(t, appeal.declineReason)}
                isTinted
              />
              {appeal.state === 'open' && (
                <Banner
                  variant="warning"
                  icon={Hourglass}
                  title={t('moderation.banned.openTitle')}
                  message={t('moderation.banned.openMessage')}
                  action={{ label: t('moderation.banned.checkAgain'), onPress: checkForAnswer }}
                />
              )}
            </>
          ) : (
            <AppealForm />
          )
        }
      </QueryView>
      <AccountActions />
    </Screen>
  );
}
