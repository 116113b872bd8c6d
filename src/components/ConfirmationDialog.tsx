import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { createStyles } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { resolveConfirmation, useConfirmationStore } from './confirmAction';
import { QueuedModal } from './QueuedModal';

export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore(state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <QueuedModal label={title} onRequestClose={() => resolveConfirmation(false)}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {!!message && <AppText isCentered>{message}</AppText>}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={() => resolveConfirmation(false)}
            />
          </View>
        </ScrollView>
      </Animated.View>
    </QueuedModal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
