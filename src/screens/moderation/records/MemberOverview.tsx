import type { ModeratedMember } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { QuotedText } from '@/components/QuotedText';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { formatDecisionReason } from '@/utils/decisionReasons';
import { isolateBidiText } from '@/utils/formatUserText';
import { BadgeRow } from '../BadgeRow';
import { StatusBadge } from './StatusBadge';

export function MemberOverview({ member }: { member: ModeratedMember }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <Avatar photo={member.photo} size={72} />
        <View style={styles.texts}>
          <AppText role="heading" aria-level={2} variant="heading">
            {t('moderation.nameAndAge', {
              name: isolateBidiText(member.displayName),
              age: member.age,
            })}
          </AppText>
          <AppText variant="caption">
            {t('moderation.members.joined', { date: formatDate(member.createdAt) })}
          </AppText>
          <BadgeRow>
            <StatusBadge status={member.status} />
            {member.hidden && <Badge tint="warning" label={t('moderation.members.hidden')} />}
            {member.role === 'moderator' && (
              <Badge tint="primary" label={t('moderation.members.moderator')} />
            )}
          </BadgeRow>
        </View>
      </View>
      <QuotedText
        label={t('moderation.reason.label')}
        text={formatDecisionReason(t, member.statusReason)}
        isTinted
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  overview: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
}));
