import type { NotificationChannel, NotificationPreference } from '@carnation/contract';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { useNotificationPreferences, useUpdateNotificationPreference } from '@/api/notifications';
import { useUpdatePrivacySettings } from '@/api/safety';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Switch } from '@/components/Switch';
import { createStyles } from '@/theme';
import { PermissionBanner } from './PermissionBanner';

const CHANNELS: NotificationChannel[] = ['push', 'email'];

function PreferenceTable({ preferences }: { preferences: NotificationPreference[] }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notifications.settings' });
  const styles = useStyles();
  const updatePreference = useUpdateNotificationPreference();
  return (
    <SettingsGroup footnote={t('footnote')}>
      <View style={styles.row}>
        <AppText role="heading" aria-level={2} variant="overline" style={styles.label}>
          {t('heading')}
        </AppText>
        {CHANNELS.map(channel => (
          <AppText
            key={channel}
            aria-hidden
            variant="captionStrong"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.cell}
          >
            {t(`channels.${channel}`)}
          </AppText>
        ))}
      </View>
      {preferences.map(({ type, ...channels }) => (
        <View key={type} style={styles.row}>
          <AppText variant="bodyStrong" style={styles.label}>
            {t(`types.${type}`)}
          </AppText>
          {CHANNELS.map(channel => (
            <View key={channel} style={styles.cell}>
              <Switch
                label={t('switchLabel', {
                  type: t(`types.${type}`),
                  channel: t(`channels.${channel}`),
                })}
                value={channels[channel]}
                onValueChange={isEnabled => updatePreference.mutate({ type, [channel]: isEnabled })}
              />
            </View>
          ))}
        </View>
      ))}
    </SettingsGroup>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isProtected, showNotificationPreviews } = useMe();
  const updateSettings = useUpdatePrivacySettings();
  const preferences = useNotificationPreferences();
  return (
    <Screen isScrollable header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <PermissionBanner />
      {isProtected && (
        <Banner
          variant="primary"
          icon={ShieldCheck}
          message={t('notifications.settings.protected')}
        />
      )}
      <QueryView query={preferences} skeleton="rows" isPadded={false}>
        {({ items }) => <PreferenceTable preferences={items} />}
      </QueryView>
      <SettingsGroup>
        <SettingsRow
          type="switch"
          icon={Eye}
          title={t('notifications.settings.previews')}
          subtitle={t('notifications.settings.previewsHint')}
          value={showNotificationPreviews}
          onValueChange={value => updateSettings.mutate({ showNotificationPreviews: value })}
        />
      </SettingsGroup>
    </Screen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  cell: { width: 62, alignItems: 'center' },
}));
