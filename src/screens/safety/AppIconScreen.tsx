import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_ICON_PREVIEWS } from '@/assets/appIcons';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { showErrorNotice } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAppIcon } from '@/hooks/useAppIcon';
import { APP_ICON_NAMES } from '@/services/appIcon';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme';

export function AppIconScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.icon' });
  const styles = useStyles();
  const { device } = useServices();
  const { iconName, setIcon } = useAppIcon();
  return (
    <Screen isScrollable offlineMessage={null} header={<ScreenHeader title={t('title')} />}>
      <AppText>{t('message')}</AppText>
      <View role="radiogroup" aria-label={t('title')} style={styles.grid}>
        {APP_ICON_NAMES.map(name => (
          <AppPressable
            key={name}
            role="radio"
            aria-checked={name === iconName}
            style={[styles.option, name === iconName && styles.selectedOption]}
            onPress={() => name !== iconName && setIcon(name).catch(showErrorNotice)}
          >
            <Image source={APP_ICON_PREVIEWS[name]} accessibilityLabel="" style={styles.preview} />
            <AppText
              variant="bodyStrong"
              tone={name === iconName ? 'primary' : 'default'}
              isCentered
            >
              {t(`names.${name}`)}
            </AppText>
          </AppPressable>
        ))}
      </View>
      <Banner message={t(device.platform === 'ios' ? 'iosLimits' : 'androidLimits')} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedOption: { borderColor: colors.primaryText, backgroundColor: colors.tint },
  preview: { width: 72, height: 72, borderRadius: radii.card },
}));
