import type { Article } from '@carnation/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetCountryName } from '@/api/cities';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';

/** An article or its unpublished draft. */
export type ArticleDraft = Omit<Article, 'id' | 'publishedAt'> & { publishedAt?: string };

export function ArticleLabels({ article }: { article: ArticleDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const getCountryName = useGetCountryName();
  const { kind, countryCode, publishedAt } = article;
  return (
    <View style={styles.labels}>
      <Badge
        label={t(`rights.articles.kinds.${kind}`)}
        tint="primary"
        icon={kind === 'guide' ? BookOpen : Newspaper}
      />
      {!!countryCode && <Badge label={getCountryName(countryCode)} tint="neutral" />}
      {!!publishedAt && <AppText variant="caption">{formatDate(publishedAt)}</AppText>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
