import type { QueuedProfile } from '@carnation/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecision } from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { UserText } from '@/components/UserText';
import { isolateBidiText } from '@/utils/formatUserText';
import { BadgeRow } from '../BadgeRow';
import { DetailPane } from './DetailPane';
import { MemberHistoryLink } from './MemberHistoryLink';
import type { QueueDetailProps } from './QueueView';
import { ReviewButtons } from './ReviewButtons';
import { ReviewPhoto } from './ReviewPhoto';

export function ProfileReview({
  item: profile,
  onSettled,
}: QueueDetailProps<QueuedProfile>): ReactElement {
  const { t } = useTranslation();
  const approval = useDecision('approveProfile');
  const rejection = useDecision('rejectProfile');
  const input = { memberId: profile.id, photoId: profile.photo?.id };
  return (
    <DetailPane
      actions={
        <ReviewButtons
          subject="profile"
          onApprove={() => approval.mutateAsync(input)}
          onReject={reason => rejection.mutateAsync({ ...input, reason })}
          onSettled={onSettled}
        />
      }
    >
      {profile.photo && (
        <ReviewPhoto photo={profile.photo} label={t('moderation.review.newPhoto')} />
      )}
      <AppText role="heading" aria-level={2} variant="title">
        {t('moderation.nameAndAge', {
          name: isolateBidiText(profile.displayName),
          age: profile.age,
        })}
      </AppText>
      <BadgeRow>
        <Badge label={t(`members.identities.${profile.identity}`)} tint="primary" />
        {!!profile.pronouns && <Badge label={profile.pronouns} />}
        <Badge label={profile.homeCity.name} icon={MapPin} />
      </BadgeRow>
      {!!profile.bio && <UserText>{profile.bio}</UserText>}
      {profile.interests.length > 0 && (
        <UserText variant="caption">{profile.interests.join(' · ')}</UserText>
      )}
      <MemberHistoryLink member={profile} />
      <AppText variant="caption">{t('moderation.review.checklist')}</AppText>
    </DetailPane>
  );
}
