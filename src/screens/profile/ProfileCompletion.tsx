import type { Me } from '@carnation/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';

/** The basic details, which onboarding requires, count as one complete part. */
const REQUIRED_PART_COUNT = 1;

const OPTIONAL_PARTS = [
  {
    name: 'photo',
    isComplete: (me: Me): boolean => me.photos.some(photo => photo.review !== 'rejected'),
  },
  { name: 'bio', isComplete: (me: Me): boolean => me.bio !== '' },
  { name: 'interests', isComplete: (me: Me): boolean => me.interests.length > 0 },
  { name: 'pronouns', isComplete: (me: Me): boolean => me.pronouns !== '' },
] as const;

export const ProfileCompletion = memo(({ me }: { me: Me }): ReactElement => {
  const { t } = useTranslation();
  const missingParts = OPTIONAL_PARTS.filter(part => !part.isComplete(me));
  const progress = 1 - missingParts.length / (OPTIONAL_PARTS.length + REQUIRED_PART_COUNT);
  const label = t('profile.completion.label', { percent: Math.round(progress * 100) });
  return (
    <Card>
      <AppText variant="bodyStrong">{label}</AppText>
      <ProgressBar progress={progress} label={label} />
      {missingParts[0] && (
        <AppText variant="caption">{t(`profile.completion.${missingParts[0].name}`)}</AppText>
      )}
    </Card>
  );
});
