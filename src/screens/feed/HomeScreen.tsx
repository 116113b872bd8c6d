import type { Post } from '@carnation/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAds } from '@/api/ads';
import { useMe } from '@/api/me';
import { useFeed } from '@/api/posts';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { PostList } from '@/components/posts/PostList';
import { RadioChipRow } from '@/components/RadioChipRow';
import { Screen } from '@/components/Screen';
import { useRequireApproval } from '@/hooks/useRequireApproval';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { FeedIntroduction } from './FeedIntroduction';
import { HomeBanners } from './HomeBanners';
import { HomeShortcuts } from './HomeShortcuts';
import { HomeTopBar } from './HomeTopBar';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requireApproval = useRequireApproval();
  const { currentCity } = useMe();
  const [isCityFeed, setIsCityFeed] = useState(false);
  const feed = useFeed(isCityFeed ? currentCity?.id : undefined);
  const ads = useAds();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  const city = currentCity?.name ?? '';
  const composeAction = {
    label: t('feed.post.write'),
    onPress: () => requireApproval(() => navigation.navigate('PostComposer')),
  };

  return (
    <Screen header={<HomeTopBar />}>
      <PostList
        ref={listRef}
        query={feed}
        ads={ads}
        hasFloatingButton
        header={
          <View>
            <HomeShortcuts />
            <HomeBanners />
            <RadioChipRow
              options={[
                { value: false, label: t('feed.home.following') },
                { value: true, label: t('feed.home.inCity', { city }) },
              ]}
              value={isCityFeed}
              onChange={setIsCityFeed}
            />
            {!isCityFeed && (
              <FeedIntroduction
                feed={feed}
                cityName={city}
                onBrowseCity={() => setIsCityFeed(true)}
              />
            )}
          </View>
        }
        empty={
          isCityFeed ? (
            <EmptyState
              icon={MapPin}
              title={t('feed.home.emptyCityTitle', { city })}
              message={t('feed.home.emptyCityMessage')}
            />
          ) : (
            <View />
          )
        }
      />
      <FloatingButton icon={Pencil} {...composeAction} />
    </Screen>
  );
}
