import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { UserText } from '../UserText';
import type { CommunitySummary } from './summarizeCommunity';
import { VerifiedMark } from './VerifiedMark';

interface CommunityCardProps {
  summary: CommunitySummary;
  action: ReactNode;
  onPress: () => void;
}

export function CommunityCard({ summary, action, onPress }: CommunityCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={summary.name} style={styles.card}>
      <AppPressable onPress={onPress}>
        <ListRow
          title={summary.name}
          titleAccessory={summary.isVerified && <VerifiedMark />}
          subtitle={summary.subtitle}
          leading={<IconTile icon={summary.icon} size={52} />}
          numberOfLines={2}
          isPadded={false}
        />
        {!!summary.description && (
          <UserText tone="body" numberOfLines={2}>
            {summary.description}
          </UserText>
        )}
      </AppPressable>
      <View style={styles.footer}>
        <AppText variant="caption">{summary.countLabel}</AppText>
        {action}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { gap: spacing.xxs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
}));
