import { endpoints, normalizeSearchText, type Me } from '@carnation/contract';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { birthDateSchema } from '@/components/profile/birthDateSchema';
import { i18n } from '@/i18n';
import { formatValidationIssue } from '@/utils/formatValidationIssue';

const INTEREST_SEPARATOR = /[,،，]/;

export const editProfileSchema = endpoints.updateMe.body
  .pick({
    displayName: true,
    pronouns: true,
    identity: true,
    bio: true,
    interests: true,
    homeCityId: true,
  })
  .required()
  .extend({ birthDate: birthDateSchema, interestDraft: z.string() });
export type EditProfileValues = z.infer<typeof editProfileSchema>;

export function getDefaultValues(me: Me): DefaultValues<EditProfileValues> {
  return {
    displayName: me.displayName ?? '',
    pronouns: me.pronouns,
    identity: me.identity ?? undefined,
    bio: me.bio,
    interests: me.interests,
    homeCityId: me.homeCityId ?? '',
    birthDate: me.birthDate ?? '',
    interestDraft: '',
  };
}

export function hasInterest(interests: string[], interest: string): boolean {
  return interests.map(normalizeSearchText).includes(normalizeSearchText(interest));
}

/** Moves the typed, comma-separated interests into the list. Returns false if they are invalid. */
export function commitInterestDraft(form: UseFormReturn<EditProfileValues>): boolean {
  const interests = [...form.getValues('interests')];
  for (const interest of form.getValues('interestDraft').split(INTEREST_SEPARATOR)) {
    if (interest.trim() !== '' && !hasInterest(interests, interest)) {
      interests.push(interest);
    }
  }
  const { data, error } = editProfileSchema.shape.interests.safeParse(interests);
  const issue = error?.issues[0];
  if (issue) {
    form.setError(
      'interestDraft',
      { message: formatValidationIssue(i18n.t, issue) },
      { shouldFocus: true },
    );
  } else if (data) {
    form.setValue('interests', data, { shouldDirty: true });
    form.resetField('interestDraft');
  }
  return !issue;
}
