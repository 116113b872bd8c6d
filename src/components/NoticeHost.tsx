import { useEffect, useRef, type ReactElement } from 'react';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyles } from '@/theme';
import { Banner } from './Banner';
import { hideNotice, useNoticeStore } from './notices';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;

export function NoticeHost(): ReactElement | null {
  const flashMessageRef = useRef<FlashMessage>(null);
  const notice = useNoticeStore(state => state.notice);
  useAnnouncement(notice?.message);

  useEffect(() => {
    if (notice) {
      flashMessageRef.current?.showMessage({
        message: notice.message,
        duration: BASE_DURATION_MS + notice.message.length * DURATION_PER_CHARACTER_MS,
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
      entering={FadeInUp.duration(200)}
      pointerEvents={action ? 'auto' : 'none'}
      style={{ marginTop: topInset }}
    >
      <Banner {...notice} action={action} onDismiss={action && hideNotice} style={styles.banner} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  banner: { margin: spacing.sm, borderRadius: radii.tile, boxShadow: shadows.raised },
}));
