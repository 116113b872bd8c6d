import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { createStyles } from '@/theme';

const ICON_PROPS = {
  undetermined: { icon: MapPin, tint: 'primary' },
  granted: { icon: CircleCheck, tint: 'success' },
  denied: { icon: MapPinOff, tint: 'neutral' },
  blocked: { icon: MapPinOff, tint: 'neutral' },
} as const;

export function LocationPermissionCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissionStatus, requestPermission } = useDeviceLocation();
  const status = permissionStatus ?? 'undetermined';
  return (
    <Card style={styles.card}>
      <View role="status" style={styles.summary}>
        <IconTile {...ICON_PROPS[status]} />
        <View style={styles.texts}>
          <AppText variant="subheading">{t(`onboarding.location.${status}.title`)}</AppText>
          <AppText variant="caption">{t(`onboarding.location.${status}.message`)}</AppText>
        </View>
      </View>
      {status !== 'granted' && (
        <Button
          variant="tinted"
          label={status === 'blocked' ? t('profile.openSettings') : t('onboarding.location.allow')}
          onPress={requestPermission}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
