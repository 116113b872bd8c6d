import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecision, useModeratedPages } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Switch } from '@/components/Switch';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import type { ScreenProps } from '@/navigation/types';
import { RecordScreen } from './RecordScreen';
import { SearchHeader } from './SearchHeader';

export function PageVerificationScreen({
  navigation,
}: ScreenProps<'PageVerification'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  const pages = useModeratedPages(query);
  const verification = useDecision('verifyPage');
  const revocation = useDecision('unverifyPage');
  return (
    <RecordScreen title={t('moderation.pages.title')}>
      <SearchHeader
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('moderation.pages.search')}
      >
        <AppText variant="caption">{t('moderation.pages.hint')}</AppText>
      </SearchHeader>
      <PagedList
        query={pages}
        getKey={page => page.id}
        renderItem={({ id, name, city, followerCount, verified }) => (
          <ListRow
            numberOfLines={2}
            title={name}
            subtitle={t('moderation.pages.details', { city: city.name, count: followerCount })}
            leading={
              <IconTile
                icon={verified ? BadgeCheck : Store}
                tint={verified ? 'success' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('PageDetail', { pageId: id })}
            action={
              <Switch
                label={t('moderation.pages.verified', { name })}
                value={verified}
                onValueChange={isVerified =>
                  (isVerified ? verification : revocation).mutate({ id })
                }
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Store}
            title={t('moderation.pages.empty')}
            message={t('moderation.pages.emptyMessage')}
          />
        }
      />
    </RecordScreen>
  );
}
