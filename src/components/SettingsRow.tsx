import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwitchIndicator } from './Switch';

const ICON_TONES = {
  link: 'primary',
  switch: 'primary',
  radio: 'primary',
  action: 'default',
  destructive: 'danger',
} as const;

type SettingsRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  hasCrown?: boolean;
  isDisabled?: boolean;
} & (
  | { type?: 'link' | 'action' | 'destructive'; onPress: () => void }
  | { type: 'switch'; value: boolean; onValueChange: (value: boolean) => void }
  | { type: 'radio'; isSelected: boolean; onPress: () => void }
);

function getControlProps(
  props: SettingsRowProps,
): Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> {
  switch (props.type) {
    case 'switch':
      return {
        role: 'switch',
        'aria-checked': props.value,
        onPress: () => props.onValueChange(!props.value),
      };
    case 'radio':
      return { role: 'radio', 'aria-checked': props.isSelected, onPress: () => props.onPress() };
    default:
      return { onPress: () => props.onPress() };
  }
}

export function SettingsRow(props: SettingsRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type = 'link', title, subtitle, icon, hasCrown, isDisabled } = props;
  const isDestructive = type === 'destructive';
  return (
    <AppPressable
      disabled={isDisabled}
      style={[styles.row, isDisabled && styles.disabled]}
      {...getControlProps(props)}
    >
      {icon && <Icon icon={icon} tone={ICON_TONES[type]} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyStrong"
            tone={isDestructive ? 'danger' : 'default'}
            style={styles.title}
          >
            {title}
          </AppText>
          {hasCrown && (
            <View role="img" aria-label={t('common.premium')}>
              <Icon icon={Crown} size={14} tone="primary" />
            </View>
          )}
        </View>
        {!!subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {type === 'link' && <Icon icon={ChevronRight} size={18} isDirectional />}
      {props.type === 'switch' && <SwitchIndicator value={props.value} />}
      {props.type === 'radio' && props.isSelected && <Icon icon={Check} tone="primary" />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 54,
    paddingVertical: spacing.md,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
