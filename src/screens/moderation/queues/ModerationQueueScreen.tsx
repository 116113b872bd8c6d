import type { Photo, QueueName } from '@carnation/contract';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useQueuedAppeals,
  useQueuedPhotos,
  useQueuedProfiles,
  useReportCases,
} from '@/api/moderation';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/types';
import { AppealReview } from './AppealReview';
import { PhotoReview } from './PhotoReview';
import { ProfileReview } from './ProfileReview';
import { QueueView, type QueueRowProps } from './QueueView';
import { ReportCaseReview } from './ReportCaseReview';
import { ReportCaseRow } from './ReportCaseRow';

interface AvatarRowProps extends QueueRowProps {
  title: string;
  subtitle: string;
  photo: Photo | null;
  queuedAt: string;
}

function AvatarRow({ photo, queuedAt, ...rowProps }: AvatarRowProps): ReactElement {
  const { formatRelativeTime } = useFormat();
  return (
    <ListRow
      numberOfLines={2}
      {...rowProps}
      leading={<Avatar photo={photo} />}
      trailing={<AppText variant="caption">{formatRelativeTime(queuedAt)}</AppText>}
    />
  );
}

function ReportQueue(): ReactElement {
  return (
    <QueueView
      queueName="reports"
      query={useReportCases()}
      DetailComponent={ReportCaseReview}
      renderRow={(reportCase, props) => <ReportCaseRow {...props} reportCase={reportCase} />}
    />
  );
}

function ProfileQueue(): ReactElement {
  return (
    <QueueView
      queueName="profiles"
      query={useQueuedProfiles()}
      DetailComponent={ProfileReview}
      renderRow={({ displayName, homeCity, photo, queuedAt }, props) => (
        <AvatarRow
          {...props}
          title={displayName}
          subtitle={homeCity.name}
          photo={photo}
          queuedAt={queuedAt}
        />
      )}
    />
  );
}

function PhotoQueue(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueueView
      queueName="photos"
      query={useQueuedPhotos()}
      DetailComponent={PhotoReview}
      renderRow={(photo, props) => (
        <AvatarRow
          {...props}
          title={photo.member.displayName}
          subtitle={t(
            photo.replacesPhotoId ? 'moderation.review.replacement' : 'moderation.review.addition',
          )}
          photo={photo}
          queuedAt={photo.queuedAt}
        />
      )}
    />
  );
}

function AppealQueue(): ReactElement {
  return (
    <QueueView
      queueName="appeals"
      query={useQueuedAppeals()}
      DetailComponent={AppealReview}
      renderRow={({ member, text, queuedAt }, props) => (
        <AvatarRow
          {...props}
          title={member.displayName}
          subtitle={text}
          photo={member.photo}
          queuedAt={queuedAt}
        />
      )}
    />
  );
}

const QUEUE_COMPONENTS: Record<QueueName, ComponentType> = {
  reports: ReportQueue,
  profiles: ProfileQueue,
  photos: PhotoQueue,
  appeals: AppealQueue,
};

export function ModerationQueueScreen({ route }: ScreenProps<'ModerationQueue'>): ReactElement {
  const Queue = QUEUE_COMPONENTS[route.params.queueName];
  return <Queue />;
}
