import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { UserText } from '../UserText';

interface AdCardProps {
  advertiser: string;
  title: string;
  text: string;
  icon?: LucideIcon;
  /** An image with the style `StyleSheet.absoluteFill`. */
  image?: ReactNode;
  actionLabel?: string;
  onPress: () => unknown;
}

export function AdCard({
  advertiser,
  title,
  text,
  icon = Megaphone,
  image,
  actionLabel,
  onPress,
}: AdCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="complementary" aria-label={t('feed.ads.label')}>
      <ListRow
        title={title}
        subtitle={advertiser}
        numberOfLines={3}
        leading={<IconTile icon={icon} size={44} />}
        trailing={<Badge label={t('feed.ads.label')} />}
        isPadded={false}
        style={styles.header}
      />
      <UserText tone="body">{text}</UserText>
      {!!image && <View style={styles.image}>{image}</View>}
      <Button label={actionLabel ?? t('feed.ads.open')} variant="tinted" onPress={onPress} />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  header: { marginVertical: -spacing.sm },
  image: { aspectRatio: 2, borderRadius: radii.tile, overflow: 'hidden' },
}));
