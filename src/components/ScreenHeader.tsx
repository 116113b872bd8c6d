import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, type Tone } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** "large" is the title of a tab and has no back button; "modal" has a close button. */
  variant?: 'regular' | 'large' | 'modal';
  tone?: Tone;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Rendered in the title's slot, after the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'regular',
  tone,
  onBack,
  actions,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = variant === 'large';
  const isModal = variant === 'modal';
  return (
    <View style={[styles.header, isLarge && styles.large]}>
      {!isLarge && (
        <IconButton
          icon={isModal ? X : ArrowLeft}
          label={isModal ? t('common.close') : t('common.back')}
          tone={tone}
          isDirectional
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titleSlot}>
        {!!title && (
          <AppText
            role="heading"
            variant={isLarge ? 'title' : 'heading'}
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: 6,
    gap: spacing.xxs,
  },
  large: { paddingStart: spacing.lg },
  titleSlot: { flex: 1 },
}));
