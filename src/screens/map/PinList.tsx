import type { Pin } from '@carnation/contract';
import { FlashList } from '@shopify/flash-list';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiQuery } from '@/api/hooks';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { PinRow } from './PinRow';

interface PinListProps {
  pins: Pin[];
  query: ApiQuery<'listPins'>;
  timeZone: string;
}

export function PinList({ pins, query, timeZone }: PinListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      data={pins}
      keyExtractor={pin => pin.id}
      getItemType={pin => pin.type}
      renderItem={({ item }) => <PinRow pin={item} timeZone={timeZone} />}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            icon={MapPinned}
            title={t('map.emptyTitle')}
            message={t('map.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} skeleton="rows" />
        )
      }
    />
  );
}
