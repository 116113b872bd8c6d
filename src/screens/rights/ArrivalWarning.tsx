import BellOff from 'lucide-react-native/icons/bell-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Scale from 'lucide-react-native/icons/scale';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { LegalSituationPanel } from '@/components/rights/LegalSituationPanel';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { openRoute } from '@/navigation/navigationRef';
import { createStyles } from '@/theme';
import { useArrivalWarning } from './useArrivalWarning';

const SAFE_DEFAULTS = [
  { field: 'hideDistance', icon: MapPinOff },
  { field: 'blurPhotos', icon: ImageOff },
  { field: 'hideFollowLists', icon: Users },
  { field: 'isProtected', icon: BellOff },
] as const;

/** Mounted beside the navigator: it covers any screen, and keeps the high-risk list cached. */
export function ArrivalWarning(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'rights.warning' });
  const styles = useStyles();
  const me = useMe();
  const { country, acknowledgeWarning } = useArrivalWarning();

  function openRights(): void {
    acknowledgeWarning();
    openRoute('Rights', { countryCode: country?.countryCode });
  }

  function openSettings(): void {
    acknowledgeWarning();
    openRoute('PrivacySettings');
  }

  function openPhoneProtection(): void {
    acknowledgeWarning();
    openRoute('PhoneProtection');
  }

  return (
    <Sheet
      isOpen={country !== undefined}
      onClose={acknowledgeWarning}
      title={t('title', { country: country?.countryName ?? '' })}
      footer={
        <>
          <Button icon={Lock} label={t('protectPhone')} onPress={openPhoneProtection} />
          <Button variant="text" label={t('acknowledge')} onPress={acknowledgeWarning} />
        </>
      }
    >
      {country && <LegalSituationPanel situation={country} />}
      {me.isProtected ? (
        <View style={styles.defaults}>
          <AppText role="heading" variant="overline">
            {t('defaultsTitle')}
          </AppText>
          {SAFE_DEFAULTS.filter(({ field }) => me[field]).map(({ field, icon }) => (
            <View key={field} style={styles.row}>
              <Icon icon={icon} tone="secondary" />
              <AppText style={styles.label}>{t(`defaults.${field}`)}</AppText>
            </View>
          ))}
        </View>
      ) : (
        <AppText>{t('notProtected')}</AppText>
      )}
      <SettingsGroup>
        <SettingsRow icon={Scale} title={t('readRights')} onPress={openRights} />
        <SettingsRow icon={Shield} title={t('openSettings')} onPress={openSettings} />
      </SettingsGroup>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  defaults: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));
