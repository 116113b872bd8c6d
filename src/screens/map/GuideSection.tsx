import type { Paged } from '@carnation/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { QueryFallback } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { createStyles } from '@/theme';

const PREVIEW_ITEM_COUNT = 3;

interface GuideSectionProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<InfiniteData<Paged<Item>>>;
  renderItem: (item: Item) => ReactElement;
  onSeeAll: () => void;
}

export function GuideSection<Item>({
  title,
  query,
  renderItem,
  onSeeAll,
}: GuideSectionProps<Item>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = query.data?.pages[0]?.items;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={{ label: t('common.seeAll'), onPress: onSeeAll }} />
      {items ? (
        items.slice(0, PREVIEW_ITEM_COUNT).map(renderItem)
      ) : (
        <QueryFallback query={query} skeleton="text" isPadded={false} />
      )}
      {items?.length === 0 && <AppText variant="caption">{t('map.guide.empty')}</AppText>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
