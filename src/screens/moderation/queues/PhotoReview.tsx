import type { QueuedPhoto } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDecision } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { createStyles } from '@/theme';
import { DetailPane } from './DetailPane';
import { MemberHistoryLink } from './MemberHistoryLink';
import type { QueueDetailProps } from './QueueView';
import { ReviewButtons } from './ReviewButtons';
import { ReviewPhoto } from './ReviewPhoto';

export function PhotoReview({
  item: photo,
  onSettled,
}: QueueDetailProps<QueuedPhoto>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const approval = useDecision('approvePhoto');
  const rejection = useDecision('rejectPhoto');
  const { id, member, replacesPhotoId } = photo;
  return (
    <DetailPane
      actions={
        <ReviewButtons
          subject="photo"
          onApprove={() => approval.mutateAsync({ id })}
          onReject={reason => rejection.mutateAsync({ id, reason })}
          onSettled={onSettled}
        />
      }
    >
      <Badge
        tint="primary"
        label={t(replacesPhotoId ? 'moderation.review.replacement' : 'moderation.review.addition')}
      />
      <ReviewPhoto photo={photo} label={t('moderation.review.newPhoto')} />
      {member.photo && (
        <View style={styles.comparison}>
          <View style={styles.currentPhoto}>
            <ReviewPhoto photo={member.photo} label={t('moderation.review.currentPhoto')} />
          </View>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t('moderation.review.currentPhoto')}</AppText>
            <AppText variant="caption">{t('moderation.review.compareHint')}</AppText>
          </View>
        </View>
      )}
      <MemberHistoryLink member={member} />
    </DetailPane>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  currentPhoto: { width: 112 },
  texts: { flex: 1, gap: spacing.xxs },
}));
