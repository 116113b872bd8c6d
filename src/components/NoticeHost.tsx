import { useEffect, useRef, type ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';
import Animated, {
  FadeInUp,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { Banner } from './Banner';
import { hideNotice, useNoticeStore } from './notices';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;
const FADE_DURATION_MS = 200;

function getDurationMs(message: string): number {
  return BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
}

export function NoticeHost(): ReactElement | null {
  const flashMessageRef = useRef<FlashMessage>(null);
  const notice = useNoticeStore(state => state.notice);

  useEffect(() => {
    if (notice) {
      flashMessageRef.current?.showMessage({
        message: notice.message,
        duration: getDurationMs(notice.message) + FADE_DURATION_MS,
      });
    }
  }, [notice]);

  return (
    notice && (
      <FlashMessage
        ref={flashMessageRef}
        position="top"
        animated={false}
        canRegisterAsDefault={false}
        MessageComponent={NoticeBanner}
        onHide={hideNotice}
      />
    )
  );
}

function NoticeBanner(): ReactElement | null {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const notice = useNoticeStore(state => state.notice);
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (notice) {
      const fadeOut = withTiming(0, { duration: FADE_DURATION_MS });
      opacity.set(1);
      // By default, reduced motion would also skip the delay.
      opacity.set(withDelay(getDurationMs(notice.message), fadeOut, ReduceMotion.Never));
    }
  }, [notice, opacity]);

  if (!notice) {
    return null;
  }
  const action = notice.action && {
    label: notice.action.label,
    onPress: (): void => {
      hideNotice();
      notice.action?.onPress();
    },
  };
  // A notice without an action passes touches to the header that it covers.
  return (
    <Animated.View
      entering={FadeInUp.duration(FADE_DURATION_MS)}
      style={[{ marginTop: topInset }, !action && styles.untouchable]}
    >
      <Animated.View style={fadeStyle}>
        <Banner
          {...notice}
          isAnnounced
          action={action}
          onDismiss={action && hideNotice}
          style={styles.banner}
        />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  untouchable: { pointerEvents: 'none' },
  banner: { margin: spacing.sm, borderRadius: radii.tile, boxShadow: shadows.raised },
}));
