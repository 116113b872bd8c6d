import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { showErrorNotice, showNotice } from './notices';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  /** The countdown restarts when the promise resolves. A rejection is shown as a notice. */
  onResend: () => Promise<unknown>;
}

export function ResendCodeButton({ onResend }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    // Timers pause while the member is in the mail app, so the count comes from the clock.
    const deadline = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.round((deadline - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  const resendCode = (): Promise<void> =>
    onResend().then(() => {
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showNotice(t('auth.code.resent'));
    }, showErrorNotice);

  return isWaiting ? (
    <AppText variant="caption" isCentered style={styles.countdown}>
      {t('auth.code.resendCountdown', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </AppText>
  ) : (
    <Button variant="text" label={t('auth.code.resend')} onPress={resendCode} />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.lg },
}));
