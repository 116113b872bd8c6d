import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberLookUp } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { useFormat } from '@/hooks/useFormat';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { ListDetailScreen } from '../ListDetailScreen';
import { MemberHistory } from './MemberHistory';
import { SearchHeader } from './SearchHeader';
import { StatusBadge } from './StatusBadge';

export function MemberLookUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useSearchQuery(searchText);
  const members = useMemberLookUp(query);
  return (
    <ListDetailScreen
      title={t('moderation.members.title')}
      list={
        <>
          <SearchHeader
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('moderation.members.search')}
          >
            {!query && (
              <AppText role="heading" aria-level={2} variant="overline">
                {t('moderation.members.banned')}
              </AppText>
            )}
          </SearchHeader>
          <PagedList
            query={members}
            getKey={member => member.id}
            renderItem={member => (
              <ListRow
                numberOfLines={2}
                title={member.displayName}
                subtitle={t('moderation.members.joined', { date: formatDate(member.createdAt) })}
                leading={<Avatar photo={member.photo} />}
                trailing={<StatusBadge status={member.status} />}
                isHighlighted={member.id === selectedId}
                onPress={() => setSelectedId(member.id)}
              />
            )}
            empty={
              <EmptyState
                icon={UserRoundSearch}
                title={t(query ? 'moderation.members.noResults' : 'moderation.members.noBanned')}
                message={t('moderation.members.searchHint')}
              />
            }
          />
        </>
      }
      detail={selectedId === null ? null : <MemberHistory key={selectedId} memberId={selectedId} />}
      placeholder={
        <EmptyState
          icon={UserRoundSearch}
          title={t('moderation.members.history')}
          message={t('moderation.members.selectHint')}
        />
      }
      onCloseDetail={() => setSelectedId(null)}
    />
  );
}
