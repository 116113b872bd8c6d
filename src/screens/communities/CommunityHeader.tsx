import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import type { CommunitySummary } from '@/components/communities/summarizeCommunity';
import { GradientCard } from '@/components/GradientCard';
import { IconTile } from '@/components/IconTile';
import { UserText } from '@/components/UserText';
import { createStyles } from '@/theme';

export function CommunityHeader({ summary }: { summary: CommunitySummary }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <GradientCard style={styles.cover}>
        <View style={styles.iconRow}>
          <IconTile icon={summary.icon} size={56} />
          {summary.isVerified && (
            <Badge label={t('pages.verified')} icon={BadgeCheck} tint="success" />
          )}
        </View>
        <UserText role="heading" variant="title" tone="onPrimary">
          {summary.name}
        </UserText>
        <AppText variant="label" tone="onPrimary">
          {[summary.subtitle, summary.countLabel].join(' · ')}
        </AppText>
      </GradientCard>
      {!!summary.description && (
        <UserText tone="body" hasLinks>
          {summary.description}
        </UserText>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cover: { gap: spacing.xxs },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.lg,
  },
}));
