import type { Conversation } from '@carnation/contract';
import { useIsFocused } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '@/components/AppPressable';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UserText } from '@/components/UserText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createStyles } from '@/theme';
import { getPartnerName } from './chatTexts';

interface ConversationHeaderProps {
  conversation: Conversation;
  onOpenMenu: () => void;
}

export function ConversationHeader({
  conversation,
  onOpenMenu,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDeviceOnline = useIsOnline();
  const { partner } = conversation;
  const identity = (
    <>
      <Avatar photo={partner?.photo} size={40} />
      <View style={styles.texts}>
        <UserText variant="subheading" tone="onPrimary" numberOfLines={1}>
          {getPartnerName(t, conversation)}
        </UserText>
        {isDeviceOnline && partner?.isOnline && (
          <AppText variant="caption" tone="onPrimary">
            {t('common.online')}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScreenHeader
        tone="onPrimary"
        actions={
          <IconButton
            icon={EllipsisVertical}
            tone="onPrimary"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        }
      >
        {partner ? (
          <AppPressable
            accessibilityHint={t('chat.menu.viewProfile')}
            style={styles.identity}
            onPress={() => navigation.navigate('MemberProfile', { memberId: partner.id })}
          >
            {identity}
          </AppPressable>
        ) : (
          <View style={styles.identity}>{identity}</View>
        )}
      </ScreenHeader>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.primary },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
}));
