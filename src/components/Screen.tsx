import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { IsContentMountedContext } from '@/navigation/DeferredContent';
import { createStyles } from '@/theme';
import { OfflineBanner } from './OfflineBanner';

/** Space kept below the caret, so that a field's error and counter stay above the keyboard. */
const FOCUSED_FIELD_MARGIN = 56;
const CONTENT_END_PADDING = 24;

interface ScreenContentProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Horizontal gutter: 0, 16 or 24. Defaults to "regular" when scrollable, otherwise "none". */
  padding?: 'none' | 'regular' | 'form';
  /** Enables pull to refresh on a scrollable screen. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

interface ScreenProps extends ScreenContentProps {
  header?: ReactNode;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
  /** Replaces the text of the offline banner below `header`. Null hides the banner. */
  offlineMessage?: string | null;
}

export function Screen({
  header,
  isFullBleed = false,
  offlineMessage,
  ...contentProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: isFullBleed ? 0 : topInset, paddingBottom: useBottomInset() };
  const isContentMounted = useContext(IsContentMountedContext);
  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {!!header && offlineMessage !== null && <OfflineBanner message={offlineMessage} />}
      {isContentMounted && <ScreenContent {...contentProps} />}
    </View>
  );
}

function ScreenContent({
  footer,
  isScrollable = false,
  padding = isScrollable ? 'regular' : 'none',
  onRefresh,
  contentStyle,
  children,
}: ScreenContentProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = contentHeight - CONTENT_END_PADDING > viewportHeight;
  const footerElement = footer ? (
    <View
      style={[styles.footer, styles[padding], isContentClipped && styles.dividedFooter]}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return isScrollable ? (
    <>
      <KeyboardAwareScrollView
        style={styles.fill}
        contentContainerStyle={styles.scrollContainer}
        bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        tabIndex={0}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View
          style={[
            styles.scrollContent,
            padding !== 'none' && styles.spacedContent,
            styles[padding],
            contentStyle,
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>{footerElement}</KeyboardStickyView>
    </>
  ) : (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, styles[padding], contentStyle]}>{children}</View>
      {footerElement}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: CONTENT_END_PADDING },
  spacedContent: { paddingTop: spacing.xs, gap: spacing.lg },
  none: {},
  regular: { paddingHorizontal: spacing.lg },
  form: { paddingHorizontal: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
