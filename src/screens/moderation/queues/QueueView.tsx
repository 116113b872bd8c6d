import type { Paged, QueueName } from '@carnation/contract';
import { useNavigation } from '@react-navigation/native';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueSummary } from '@/api/moderation';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { useHasTwoPanes } from '../consoleLayout';
import { formatQueueCount } from '../formatQueueCount';
import { ListDetailScreen } from '../ListDetailScreen';

export interface QueueRowProps {
  isHighlighted?: boolean;
  onPress?: () => void;
}

export interface QueueDetailProps<Item> {
  item: Item;
  /** Opens the next item, or the current version of this one if it is still queued. */
  onSettled: () => Promise<void>;
}

interface QueueViewProps<Item> {
  queueName: QueueName;
  query: UseInfiniteQueryResult<InfiniteData<Paged<Item>>>;
  renderRow: (item: Item, props: QueueRowProps) => ReactElement;
  DetailComponent: ComponentType<QueueDetailProps<Item>>;
}

function getItems<Item>(data: InfiniteData<Paged<Item>> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function QueueView<Item extends { id: string }>({
  queueName,
  query,
  renderRow,
  DetailComponent,
}: QueueViewProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useQueueSummary();
  const hasTwoPanes = useHasTwoPanes();
  // A copy of the item, so that a background refetch never changes what is being decided.
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const items = getItems(query.data);
  const waitingCount = summary.data?.[queueName].count ?? 0;

  if (hasTwoPanes && !selectedItem && !query.isFetching && items[0]) {
    setSelectedItem(items[0]);
  }

  async function openNextItem({ id }: Item): Promise<void> {
    const index = items.findIndex(item => item.id === id);
    const [{ data }] = await Promise.all([query.refetch(), summary.refetch()]);
    const nextItems = getItems(data);
    const nextItem =
      nextItems.find(item => item.id === id) ?? nextItems[index] ?? nextItems[0] ?? null;
    setSelectedItem(current => (current?.id === id ? nextItem : current));
  }

  return (
    <ListDetailScreen
      title={t(`moderation.queues.${queueName}.title`)}
      headerActions={
        waitingCount > 0 && (
          <Badge
            label={t('moderation.queue.remaining', {
              total: formatQueueCount(waitingCount, formatNumber),
            })}
            style={styles.count}
          />
        )
      }
      list={
        <PagedList
          query={query}
          getKey={item => item.id}
          renderItem={item =>
            renderRow(item, {
              isHighlighted: item.id === selectedItem?.id,
              onPress: () => setSelectedItem(item),
            })
          }
          empty={
            <EmptyState
              icon={CircleCheckBig}
              title={t(`moderation.queues.${queueName}.empty`)}
              message={t('moderation.queue.emptyMessage')}
              action={{
                label: t('moderation.queue.backToConsole'),
                onPress: () => navigation.goBack(),
              }}
            />
          }
        />
      }
      detail={
        selectedItem && (
          <DetailComponent
            key={selectedItem.id}
            item={selectedItem}
            onSettled={() => openNextItem(selectedItem)}
          />
        )
      }
      onCloseDetail={() => setSelectedItem(null)}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  count: { marginEnd: spacing.sm + spacing.xxs },
}));
