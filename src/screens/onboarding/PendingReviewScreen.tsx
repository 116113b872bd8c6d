import { getPrimaryPhoto } from '@carnation/contract';
import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/api/me';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ProtectionBanner } from '@/components/profile/ProtectionBanner';
import { Screen } from '@/components/Screen';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';
import { ReviewIllustration } from './ReviewIllustration';

const EXPLANATIONS = [
  { name: 'hidden', icon: EyeOff },
  { name: 'browse', icon: Compass },
  { name: 'approval', icon: MessageCircle },
] as const;

export function PendingReviewScreen({ navigation }: ScreenProps<'PendingReview'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = useMe();
  return (
    <Screen
      isScrollable
      padding="form"
      contentStyle={styles.content}
      footer={
        <Button label={t('onboarding.pending.dismiss')} onPress={() => navigation.popTo('Tabs')} />
      }
    >
      <ReviewIllustration photo={getPrimaryPhoto(photos)} />
      <TwoToneTitle>{t('onboarding.pending.title')}</TwoToneTitle>
      <AppText>{t('onboarding.pending.message')}</AppText>
      <View>
        {EXPLANATIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} size={44} />}
            title={t(`onboarding.pending.${name}.title`)}
            subtitle={t(`onboarding.pending.${name}.message`)}
            numberOfLines={0}
            isPadded={false}
          />
        ))}
      </View>
      <ProtectionBanner />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { justifyContent: 'center', paddingTop: spacing.xl },
}));
