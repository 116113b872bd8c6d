import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareAccountExport } from '@/api/settings';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { showNotice } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { useServices } from '@/services/ServicesContext';
import { ApiError } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import { ExplanationRow } from './ExplanationRow';

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [isDownloading, setIsDownloading] = useState(false);

  async function downloadExport(): Promise<void> {
    setIsDownloading(true);
    try {
      await shareAccountExport(services);
    } catch (error) {
      const message =
        error instanceof ApiError ? getErrorMessage(error) : t('settings.export.failed');
      showNotice(message, { variant: 'danger' });
    } finally {
      setIsDownloading(false);
    }
  }

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('settings.export.title')} />}
      footer={
        <Button
          icon={Download}
          label={t('settings.export.download')}
          isLoading={isDownloading}
          onPress={downloadExport}
        />
      }
    >
      <TwoToneTitle>{t('settings.export.heading')}</TwoToneTitle>
      <AppText tone="secondary">{t('settings.export.message')}</AppText>
      <Banner
        variant="warning"
        title={t('settings.export.warningTitle')}
        message={t('settings.export.warning')}
      />
      <SettingsGroup footnote={t('settings.export.footnote')}>
        <ExplanationRow icon={UserRound} text={t('settings.export.contents.profile')} />
        <ExplanationRow icon={Images} text={t('settings.export.contents.photos')} />
        <ExplanationRow icon={MessageCircle} text={t('settings.export.contents.texts')} />
        <ExplanationRow icon={UsersRound} text={t('settings.export.contents.activity')} />
      </SettingsGroup>
    </Screen>
  );
}
