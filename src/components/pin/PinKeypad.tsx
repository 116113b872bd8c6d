import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

/** Replaces the system keyboard, which can be a third-party app that records what is typed. */
export function PinKeypad({ isDisabled, onDigit, onDelete }: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A keypad has the same order in every language.
  const rowStyle = [styles.row, useIsRtl() && styles.reversed];

  const renderDigit = (digit: string): ReactElement => (
    <AppPressable
      key={digit}
      disabled={isDisabled}
      android_disableSound
      style={[styles.key, styles.digitKey]}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </AppText>
    </AppPressable>
  );

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={rowStyle}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigit('0')}
        <AppPressable
          aria-label={t('safety.pin.deleteDigit')}
          disabled={isDisabled}
          style={styles.key}
          onPress={onDelete}
        >
          <Icon icon={Delete} size={26} />
        </AppPressable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  keypad: {
    flexGrow: 4,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 300,
    maxHeight: 310,
    gap: spacing.md,
  },
  disabled: { opacity: 0.45 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  reversed: { flexDirection: 'row-reverse' },
  key: { flex: 1, minHeight: 46, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: radii.card, backgroundColor: colors.field },
}));
