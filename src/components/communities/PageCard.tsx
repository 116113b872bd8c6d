import type { Page } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { storePageDetail } from '@/api/pages';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Badge } from '../Badge';
import { CommunityCard } from './CommunityCard';
import { FollowPageButton } from './FollowPageButton';
import { summarizePage } from './summarizeCommunity';

export function PageCard({ page }: { page: Page }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CommunityCard
      summary={summarizePage(t, page)}
      action={
        page.isOwner ? (
          <Badge label={t('pages.owned')} tint="primary" />
        ) : (
          <FollowPageButton page={page} size="small" />
        )
      }
      onPress={() => {
        storePageDetail(page);
        navigation.push('PageDetail', { pageId: page.id });
      }}
    />
  );
}
