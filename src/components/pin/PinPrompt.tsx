import { PIN_LENGTH } from '@carnation/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { CenteredHeading } from '@/components/CenteredHeading';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsRtl } from '@/hooks/useIsRtl';
import { createStyles } from '@/theme';
import { getUnbrandedErrorMessage } from '@/utils/errorMessage';
import { AppText } from '../AppText';
import { PinKeypad } from './PinKeypad';

const SHAKE_DISTANCE = 14;
const SHAKE_CONFIG = { mass: 1, stiffness: 1600, damping: 16 };

/** Resolves to the message that refuses `pin`, or to null. A rejection is shown as a message too. */
export type PinHandler = (pin: string) => Promise<string | null>;

interface PinPromptProps {
  title: string;
  message?: string;
  /** Disables the keypad and says why. */
  disabledReason?: string;
  onSubmit: PinHandler;
}

export function PinPrompt({
  title,
  message,
  disabledReason,
  onSubmit,
}: PinPromptProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRtl = useIsRtl();
  // A ref, because two taps can arrive before the next render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  useAnnouncement(title);
  useAnnouncement(error ?? undefined);

  function setDigits(nextDigits: string): void {
    digits.current = nextDigits;
    setDigitCount(nextDigits.length);
  }

  async function changeDigits(nextDigits: string): Promise<void> {
    if (digits.current.length === PIN_LENGTH) {
      return;
    }
    setError(null);
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) {
      const refusal = await onSubmit(nextDigits).catch(getUnbrandedErrorMessage);
      if (refusal !== null) {
        shakeOffset.set(
          withSequence(withTiming(SHAKE_DISTANCE, { duration: 40 }), withSpring(0, SHAKE_CONFIG)),
        );
      }
      setError(refusal);
      setDigits('');
    }
  }

  return (
    <View style={styles.prompt}>
      <View style={styles.status}>
        <CenteredHeading title={title} message={message} level={1} variant="title" />
        <Animated.View
          accessible
          role="img"
          aria-label={t('safety.pin.progress', { digitCount, total: PIN_LENGTH })}
          style={[styles.dots, isRtl && styles.reversed, shakeStyle]}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
          ))}
        </Animated.View>
        <AppText
          role={disabledReason ? 'timer' : 'alert'}
          variant="label"
          tone="danger"
          isCentered
          style={styles.error}
        >
          {disabledReason ?? error}
        </AppText>
      </View>
      <PinKeypad
        isDisabled={disabledReason !== undefined || digitCount === PIN_LENGTH}
        onDigit={digit => changeDigits(digits.current + digit)}
        onDelete={() => changeDigits(digits.current.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  prompt: { flexGrow: 1, gap: spacing.sm },
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  reversed: { flexDirection: 'row-reverse' },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
  error: { minHeight: 20 },
}));
