import { endpoints, MAX_ANSWER_LENGTH, type TodayChallenge } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateChallengeEntry } from '@/api/challenge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { QuotedText } from '@/components/QuotedText';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import { QuestionCard } from './QuestionCard';

interface AnswerFormProps {
  challenge: TodayChallenge;
  refetchChallenge: () => Promise<unknown>;
}

export function AnswerForm({ challenge, refetchChallenge }: AnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const { id, choices, correctAnswer, entry } = challenge;
  const createEntry = useCreateChallengeEntry();
  const { control, formState, handleSubmit, setValue, watch } = useZodForm(
    endpoints.createChallengeEntry.body,
    { answer: '' },
  );
  const answer = watch('answer');
  useDiscardGuard(!entry && !choices && answer !== '');
  // A refusal also changes what to show: the day may have ended, or another device may have answered.
  const submitAnswer = handleSubmit(values =>
    createEntry.mutateAsync({ id, ...values }).finally(refetchChallenge),
  );

  return (
    <QuestionCard
      challenge={challenge}
      selectedChoice={entry?.answer ?? answer}
      onSelectChoice={entry ? undefined : choice => setValue('answer', choice)}
    >
      {!choices && entry && <QuotedText label={t('challenge.answer')} text={entry.answer} />}
      {!choices && !entry && (
        <FormTextField
          control={control}
          name="answer"
          label={t('challenge.answer')}
          hint={t('challenge.answerHint')}
          multiline
          characterLimit={MAX_ANSWER_LENGTH}
        />
      )}
      {entry?.points === 0 && (
        <Banner
          variant="warning"
          title={t('challenge.result.wrong')}
          message={t('challenge.result.correctAnswer', { answer: correctAnswer ?? '' })}
        />
      )}
      {!!entry?.points && (
        <Banner
          variant="success"
          title={t(correctAnswer ? 'challenge.result.correct' : 'challenge.result.accepted')}
          message={t('challenge.result.earned', { count: entry.points })}
        />
      )}
      <Button
        label={t('challenge.submit')}
        isDisabled={!!entry || answer.trim() === ''}
        isLoading={formState.isSubmitting}
        onPress={submitAnswer}
      />
    </QuestionCard>
  );
}
