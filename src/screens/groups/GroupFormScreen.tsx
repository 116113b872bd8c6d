import { groupInputSchema, type Coordinates } from '@carnation/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateGroup, useUpdateGroup } from '@/api/groups';
import { useMe } from '@/api/me';
import { FormChipSelect } from '@/components/FormChipSelect';
import { useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import { CommunityForm, getDefaultValues } from '../communities/CommunityForm';
import { getCategoryOptions } from './getCategoryOptions';
import { MeetingPointField } from './MeetingPointField';

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactElement {
  const { t } = useTranslation();
  const group = route.params?.group;
  const createGroup = useCreateGroup();
  const updateGroup = useUpdateGroup();
  const form = useZodForm(groupInputSchema, {
    ...getDefaultValues(group, useMe()),
    category: group?.category ?? 'interest',
    lat: group?.lat ?? null,
    lng: group?.lng ?? null,
  });
  const [category, cityId, lat, lng] = form.watch(['category', 'cityId', 'lat', 'lng']);
  const isCategoryLocked = group?.category === 'support';

  function setMeetingPoint(position: Coordinates | null): void {
    form.setValue('lat', position?.lat ?? null, { shouldDirty: true });
    form.setValue('lng', position?.lng ?? null, { shouldDirty: true });
  }

  return (
    <CommunityForm
      kind="group"
      form={form}
      isEditing={!!group}
      onSave={values =>
        group
          ? updateGroup.mutateAsync({ id: group.id, ...values })
          : createGroup.mutateAsync(values)
      }
      onCityChange={() => setMeetingPoint(null)}
      categoryField={
        <FormChipSelect
          control={form.control}
          name="category"
          label={t('groups.form.category')}
          hint={category === 'support' ? t('groups.form.supportHint') : t('groups.form.openHint')}
          options={getCategoryOptions(t).filter(
            ({ value }) => !isCategoryLocked || value === category,
          )}
        />
      }
    >
      <MeetingPointField
        key={cityId}
        cityId={cityId}
        value={{ lat, lng }}
        onChange={setMeetingPoint}
      />
    </CommunityForm>
  );
}
