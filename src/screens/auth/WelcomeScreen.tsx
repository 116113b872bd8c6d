import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import firstAvatar from '@/assets/images/welcome-avatar-1.png';
import secondAvatar from '@/assets/images/welcome-avatar-2.png';
import thirdAvatar from '@/assets/images/welcome-avatar-3.png';
import fourthAvatar from '@/assets/images/welcome-avatar-4.png';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Logo } from '@/components/Logo';
import { Wordmark } from '@/components/Wordmark';
import type { ScreenProps } from '@/navigation/types';
import { createStyles, useTheme } from '@/theme';

/** Open Peeps by Pablo Stanley, CC0. */
const AVATARS = [firstAvatar, secondAvatar, thirdAvatar, fourthAvatar];
const LEGAL_DOCUMENT_IDS = ['terms', 'privacy'] as const;
const MIN_REGULAR_HEIGHT = 660;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { colors, gradients } = useTheme();
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const isFocused = useIsFocused();
  return (
    <LinearGradient colors={gradients.brand} style={styles.fill}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <View style={styles.language}>
            <LanguagePicker buttonTone="onPrimary" />
          </View>
          <View style={styles.hero}>
            <Logo size={isCompact ? 64 : 124} color={colors.onPrimary} />
            <Wordmark size={44} tone="onPrimary" />
            <View aria-hidden style={styles.avatars}>
              {AVATARS.map((source, index) => (
                <Image key={index} source={source} accessibilityLabel="" style={styles.avatar} />
              ))}
            </View>
            <AppText role="heading" variant="title" tone="onPrimary" isCentered>
              {t('auth.welcome.title')}
            </AppText>
            <AppText tone="onPrimary" isCentered>
              {t('auth.welcome.message')}
            </AppText>
          </View>
          <Button
            variant="onGradient"
            label={t('auth.welcome.continue')}
            onPress={() => navigation.navigate('SignInEmail')}
          />
          <View style={styles.legal}>
            <AppText variant="caption" tone="onPrimary">
              {t('auth.welcome.adultsOnly')}
            </AppText>
            <View style={styles.links}>
              {LEGAL_DOCUMENT_IDS.map(documentId => (
                <AppPressable
                  key={documentId}
                  role="link"
                  style={styles.link}
                  onPress={() => navigation.navigate('LegalDocument', { documentId })}
                >
                  <AppText variant="caption" tone="onPrimary" style={styles.linkText}>
                    {t(`auth.welcome.${documentId}`)}
                  </AppText>
                </AppPressable>
              ))}
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.xl,
  },
  language: { position: 'absolute', top: 0, end: spacing.xs, zIndex: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  avatars: { flexDirection: 'row', marginTop: spacing.xl, marginBottom: spacing.md },
  avatar: {
    width: 68,
    height: 68,
    marginHorizontal: -7,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.md,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    columnGap: spacing.sm,
  },
  link: { alignItems: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
}));
