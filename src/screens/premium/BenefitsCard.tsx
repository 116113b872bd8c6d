import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Crown from 'lucide-react-native/icons/crown';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Plane from 'lucide-react-native/icons/plane';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { createStyles } from '@/theme';

const BENEFITS = [
  { name: 'location', icon: Plane },
  { name: 'invisible', icon: EyeOff },
  { name: 'readReceipts', icon: CheckCheck },
  { name: 'photos', icon: Images },
  { name: 'filters', icon: SlidersHorizontal },
  { name: 'noAds', icon: Ban },
] as const;

export function BenefitsCard({ isPremium }: { isPremium: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GradientCard variant="premium" style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Crown} size={28} tone="onPrimary" />
        <AppText role="heading" variant="title" tone="onPrimary" style={styles.text}>
          {t(isPremium ? 'premium.activeHeadline' : 'premium.headline')}
        </AppText>
      </View>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} size={18} tone="onPrimary" />
          <AppText variant="label" tone="onPrimary" style={styles.text}>
            {t(`premium.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </GradientCard>
  );
}

const useStyles = createStyles(() => ({
  card: { padding: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
}));
