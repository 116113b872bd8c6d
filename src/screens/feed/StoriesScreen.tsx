import { COMING_OUT_GROUP_ID } from '@carnation/contract';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useStories } from '@/api/posts';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GradientCard } from '@/components/GradientCard';
import { PostList } from '@/components/posts/PostList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';

export function StoriesScreen({ navigation }: ScreenProps<'Stories'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stories = useStories();
  const requireApproval = useRequireApproval();
  const emptyReason = useMe().status === 'approved' ? 'empty' : 'pending';
  const openComposer = (): void =>
    navigation.navigate('PostComposer', { scope: 'group', scopeId: COMING_OUT_GROUP_ID });

  return (
    <Screen header={<ScreenHeader title={t('feed.stories.title')} />}>
      <PostList
        query={stories}
        header={
          <GradientCard style={styles.introduction}>
            <AppText variant="heading" tone="onPrimary">
              {t('feed.stories.introTitle')}
            </AppText>
            <AppText tone="onPrimary">{t('feed.stories.introMessage')}</AppText>
            <Button
              label={t('feed.stories.share')}
              icon={Pencil}
              variant="onGradient"
              size="small"
              onPress={() => requireApproval(openComposer)}
            />
          </GradientCard>
        }
        empty={
          <EmptyState
            icon={BookHeart}
            title={t(`feed.stories.${emptyReason}Title`)}
            message={t(`feed.stories.${emptyReason}Message`)}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: {
    alignItems: 'flex-start',
    gap: 6,
    marginHorizontal: spacing.lg,
    marginVertical: 6,
  },
}));
