import Ban from 'lucide-react-native/icons/ban';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useDeleteAccount } from '@/api/settings';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import type { ScreenProps } from '@/navigation/types';
import { ExplanationRow } from './ExplanationRow';
import { SubscriptionWarning } from './SubscriptionWarning';

const ACCOUNT_EFFECTS = [{ key: 'account', icon: UserRound }] as const;
const MEMBER_EFFECTS = [
  { key: 'profile', icon: UserRound },
  { key: 'messages', icon: MessageCircle },
  { key: 'hosting', icon: UsersRound },
  { key: 'reports', icon: Flag },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { status } = useMe();
  const deleteAccount = useDeleteAccount();
  const hasProfile = status !== 'new';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount.mutateAsync({});
    }
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('settings.deletion.submit')}
          isLoading={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <TwoToneTitle>{t('settings.deletion.heading')}</TwoToneTitle>
      <AppText tone="secondary">{t('settings.deletion.message')}</AppText>
      {hasProfile && <SubscriptionWarning />}
      <SettingsGroup>
        {(hasProfile ? MEMBER_EFFECTS : ACCOUNT_EFFECTS).map(({ key, icon }) => (
          <ExplanationRow key={key} icon={icon} text={t(`settings.deletion.effects.${key}`)} />
        ))}
        {status === 'banned' && (
          <ExplanationRow icon={Ban} text={t('settings.deletion.effects.ban')} />
        )}
      </SettingsGroup>
      <SettingsGroup title={t('settings.deletion.alternatives')}>
        {status === 'approved' && (
          <SettingsRow
            icon={CirclePause}
            title={t('settings.deletion.pause')}
            subtitle={t('settings.deletion.pauseHint')}
            onPress={() => navigation.navigate('PrivacySettings')}
          />
        )}
        <SettingsRow
          icon={Download}
          title={t('settings.deletion.exportFirst')}
          onPress={() => navigation.navigate('DataExport')}
        />
      </SettingsGroup>
    </Screen>
  );
}
