import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePage } from '@/api/pages';
import { usePagePosts } from '@/api/posts';
import { FollowPageButton } from '@/components/communities/FollowPageButton';
import { summarizePage } from '@/components/communities/summarizeCommunity';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/navigation/types';
import { CommunityDetail } from '../communities/CommunityDetail';

export function PageDetailScreen({ route, navigation }: ScreenProps<'PageDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePage(route.params.pageId);
  const posts = usePagePosts(route.params.pageId);
  const page = query.data;
  return page ? (
    <CommunityDetail
      kind="page"
      community={page}
      summary={summarizePage(t, page)}
      action={<FollowPageButton page={page} />}
      posts={posts}
      emptyTexts={{
        title: t('communities.noPosts'),
        message: page.isOwner ? t('pages.posts.ownerHint') : t('pages.posts.visitorHint'),
      }}
      canPost={page.isOwner}
      onEdit={() => navigation.navigate('PageForm', { page })}
      onRefresh={query.refetch}
    />
  ) : (
    <Screen header={<ScreenHeader title={t('pages.detailTitle')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
