import {
  ANSWER_TYPES,
  challengeInputSchema,
  DAY_MS,
  DEFAULT_CHALLENGE_POINTS,
  getChallengeDate,
  MAX_CHOICE_COUNT,
  MAX_PROMPT_LENGTH,
} from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteChallenge, useScheduleChallenge, useScheduledChallenges } from '@/api/challenge';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { FormChipSelect } from '@/components/FormChipSelect';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { SliderField } from '@/components/SliderField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { QuestionCard } from '../QuestionCard';

const CHOICE_INDEXES = [...Array(MAX_CHOICE_COUNT).keys()];
const DIRTY_CHANGE = { shouldDirty: true };

export function ChallengeFormScreen({ route }: ScreenProps<'ChallengeForm'>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatNumber } = useFormat();
  const challenge = route.params?.challenge;
  const scheduledPages = useScheduledChallenges().data?.pages;
  const scheduleChallenge = useScheduleChallenge();
  const deleteChallenge = useDeleteChallenge();
  const { control, formState, getFieldState, handleSubmit, setValue, watch } = useZodForm(
    challengeInputSchema,
    {
      date: challenge?.date ?? getChallengeDate(new Date(Date.now() + DAY_MS)),
      prompt: challenge?.prompt ?? '',
      answerType: challenge?.answerType ?? 'choice',
      choices: CHOICE_INDEXES.map(index => challenge?.choices?.[index] ?? ''),
      correctAnswer: challenge?.correctAnswer ?? '',
      points: challenge?.points,
    },
  );
  const {
    date,
    prompt,
    answerType,
    choices = [],
    correctAnswer = '',
    points = DEFAULT_CHALLENGE_POINTS,
  } = watch();
  const { closeScreen } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    const isDateTaken =
      !challenge && scheduledPages?.some(page => page.items.some(item => item.date === date));
    const confirmation = {
      title: t('challenge.editor.replaceTitle'),
      confirmLabel: t('challenge.editor.replace'),
      isDestructive: true,
    };
    if (!isDateTaken || (await confirmAction(confirmation))) {
      await scheduleChallenge.mutateAsync(values);
      showNotice(t('challenge.editor.saved'));
      closeScreen();
    }
  });

  async function confirmDeletion(id: string): Promise<void> {
    if (
      await confirmAction({
        title: t('challenge.editor.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      deleteChallenge.mutate({ id }, { onSuccess: closeScreen });
    }
  }

  return (
    <FormScreen
      title={t(challenge ? 'challenge.editor.edit' : 'challenge.editor.create')}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      {challenge ? (
        <AppText variant="subheading">{formatDate(date, 'full')}</AppText>
      ) : (
        <DateTimePicker
          mode="date"
          label={t('challenge.editor.date')}
          value={date}
          min={getChallengeDate(new Date())}
          error={getFieldState('date', formState).error?.message}
          onChange={value => setValue('date', value, DIRTY_CHANGE)}
        />
      )}
      <FormTextField
        control={control}
        name="prompt"
        label={t('challenge.editor.prompt')}
        multiline
        characterLimit={MAX_PROMPT_LENGTH}
      />
      <FormChipSelect
        control={control}
        name="answerType"
        label={t('challenge.editor.answerType')}
        options={ANSWER_TYPES.map(value => ({
          value,
          label: t(`challenge.editor.answerTypes.${value}`),
        }))}
      />
      {answerType === 'choice' &&
        CHOICE_INDEXES.map(index => (
          <FormTextField
            key={index}
            control={control}
            name={`choices.${index}`}
            label={t('challenge.editor.choice', { number: index + 1 })}
          />
        ))}
      <FormTextField
        control={control}
        name="correctAnswer"
        label={t('challenge.editor.correctAnswer')}
        hint={t('challenge.editor.correctAnswerHint')}
      />
      <SliderField
        label={t('challenge.points')}
        value={points}
        valueLabel={formatNumber(points)}
        min={5}
        max={50}
        step={5}
        onChange={value => setValue('points', value, DIRTY_CHANGE)}
      />
      <AppText variant="overline">{t('challenge.editor.preview')}</AppText>
      <QuestionCard
        challenge={{
          prompt: prompt || t('challenge.editor.prompt'),
          points,
          choices: answerType === 'choice' ? choices.filter(Boolean) : null,
        }}
        selectedChoice={correctAnswer}
        onSelectChoice={choice =>
          setValue('correctAnswer', choice, { ...DIRTY_CHANGE, shouldValidate: true })
        }
      />
      {challenge && (
        <Button
          variant="destructive"
          label={t('common.delete')}
          onPress={() => confirmDeletion(challenge.id)}
        />
      )}
    </FormScreen>
  );
}
