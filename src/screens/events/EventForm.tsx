import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  type City,
  type CommunityEvent,
} from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateEvent, useUpdateEvent } from '@/api/events';
import { DestinationField, type Destination } from '@/components/DestinationField';
import { FormChipSelect } from '@/components/FormChipSelect';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useZodForm } from '@/hooks/useZodForm';
import {
  eventFormSchema,
  getEventChanges,
  getInitialValues,
  toEventContent,
  type EventFormValues,
} from './eventFormSchema';
import { ScheduleFields } from './ScheduleFields';
import { VenueFields } from './VenueFields';

interface EventFormProps {
  /** The event to edit. Without it, the form creates one. */
  event?: CommunityEvent;
  initialCity: City;
  initialHost: Destination;
}

export function EventForm({ event, initialCity, initialHost }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const createEvent = useCreateEvent();
  const updateEvent = useUpdateEvent();
  const [host, setHost] = useState(initialHost);
  const [initialValues] = useState(() => getInitialValues(initialCity, event));
  const { control, formState, handleSubmit } = useZodForm(eventFormSchema, initialValues);
  const { closeScreen, replaceScreen } = useDiscardGuard(formState.isDirty);

  async function saveNewEvent(values: EventFormValues): Promise<void> {
    const { id } = await createEvent.mutateAsync({
      ...toEventContent(values),
      dateCount: values.dateCount,
      hostType: host.scope === 'profile' ? 'user' : host.scope,
      hostId: host.scopeId,
    });
    showNotice(t('events.form.created'));
    replaceScreen('EventDetail', { eventId: id });
  }

  async function saveChanges(id: string, values: EventFormValues): Promise<void> {
    const { includesLaterDates } = values;
    await updateEvent.mutateAsync({
      id,
      includesLaterDates,
      ...getEventChanges(initialValues, values),
    });
    showNotice(t('events.form.saved'));
    closeScreen();
  }

  const submitForm = handleSubmit(
    values => (event ? saveChanges(event.id, values) : saveNewEvent(values)),
    // A picker takes no focus, so its error may be outside the viewport.
    () => showNotice(t('events.form.incomplete'), { variant: 'warning' }),
  );

  return (
    <FormScreen
      padding="form"
      title={t(event ? 'events.form.editTitle' : 'events.create')}
      submitLabel={t(event ? 'common.save' : 'events.form.submit')}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
    >
      {event?.hasLaterDates && (
        <FormChipSelect
          control={control}
          name="includesLaterDates"
          label={t('events.form.scope')}
          options={[
            { value: false, label: t('events.form.thisDate') },
            { value: true, label: t('events.form.laterDates') },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        characterLimit={MAX_EVENT_TITLE_LENGTH}
      />
      {!event && <DestinationField textPrefix="events.form" value={host} onChange={setHost} />}
      <VenueFields control={control} />
      <ScheduleFields control={control} canRepeat={!event} />
      <FormTextField
        control={control}
        name="description"
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        multiline
        characterLimit={MAX_EVENT_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
