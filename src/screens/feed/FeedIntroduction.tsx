import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PostListQuery } from '@/api/posts';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FollowSuggestions } from '@/components/members/FollowSuggestions';
import { createStyles } from '@/theme';

interface FeedIntroductionProps {
  feed: PostListQuery;
  cityName: string;
  onBrowseCity: () => void;
}

/**
 * Appears when `feed` is empty. The suggestions stay after a follow has filled the feed, so that
 * several members can be followed, and are hidden once the feed has a post of the viewer.
 */
export function FeedIntroduction({
  feed,
  cityName,
  onBrowseCity,
}: FeedIntroductionProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const posts = feed.data?.pages[0]?.items;
  const isFeedEmpty = posts?.length === 0;
  const [isShown, setIsShown] = useState(false);
  if (isFeedEmpty && !feed.isFetching && !isShown) {
    setIsShown(true);
  }
  if (!isFeedEmpty && (!isShown || posts?.some(post => post.isOwn))) {
    return null;
  }
  return (
    <View style={styles.introduction}>
      <Banner
        variant="primary"
        icon={Sparkles}
        title={t('feed.home.welcomeTitle')}
        message={t('feed.home.welcomeMessage')}
        action={{ label: t('feed.home.browseCity', { city: cityName }), onPress: onBrowseCity }}
        style={styles.banner}
      />
      <FollowSuggestions />
      {!isFeedEmpty && (
        <Button
          label={t('feed.home.hideSuggestions')}
          variant="text"
          onPress={() => setIsShown(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm, paddingTop: 6 },
  banner: { marginHorizontal: spacing.lg },
}));
