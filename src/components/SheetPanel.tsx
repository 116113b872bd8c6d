import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { createStyles } from '@/theme';
import { IconButton } from './IconButton';
import { UserText } from './UserText';

export interface SheetContentProps {
  title?: string;
  /** Stays below the scrolling body. */
  footer?: ReactNode;
  /** False gives a tall, unpadded body for content that scrolls itself, such as a PagedList. */
  isScrollable?: boolean;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  /** True from the start of the opening animation to the end of the closing animation. */
  isShown: boolean;
  onShownChange: (isShown: boolean) => void;
  onRequestClose: () => void;
}

/** Adapts the imperative ActionSheet to the controlled props of Sheet. */
export function SheetPanel({
  title,
  footer,
  isScrollable = true,
  children,
  isOpen,
  isShown,
  onShownChange,
  onRequestClose,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet keeps the callbacks of its first render, also after it is unmounted while open.
  const latestOnRequestClose = useRef<(() => void) | null>(null);

  useEffect(() => {
    latestOnRequestClose.current = onRequestClose;
    return () => {
      latestOnRequestClose.current = null;
    };
  }, [onRequestClose]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.hide();
    } else if (!isShown) {
      sheetRef.current?.show();
      onShownChange(true);
    }
  }, [isOpen, isShown, onShownChange]);

  return (
    <View aria-hidden={!isOpen} style={styles.root}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        gestureEnabled={isScrollable}
        disableElevation
        defaultOverlayOpacity={0.55}
        containerStyle={[styles.panel, !isScrollable && styles.tallPanel]}
        indicatorStyle={styles.indicator}
        backdropProps={{ accessible: false, tabIndex: -1 }}
        onRequestClose={() => {
          latestOnRequestClose.current?.();
          return false;
        }}
        onClose={() => onShownChange(false)}
      >
        {title !== undefined && (
          <View style={styles.header}>
            <UserText role="heading" variant="heading" numberOfLines={2}>
              {title}
            </UserText>
            <IconButton
              icon={X}
              label={t('common.close')}
              tone="secondary"
              onPress={onRequestClose}
            />
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            style={styles.scrollBody}
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedBody}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </ActionSheet>
      {!isOpen && (
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.touchBlocker]} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  root: { flex: 1, zIndex: 0 },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tallPanel: { height: '90%', paddingTop: spacing.sm },
  indicator: {
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.lg,
    paddingEnd: 6,
  },
  scrollBody: { flexGrow: 0, flexShrink: 1 },
  scrollContent: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  fixedBody: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  touchBlocker: { zIndex: 1000 },
}));
