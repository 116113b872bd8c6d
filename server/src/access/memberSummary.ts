import { getAge } from '@carnation/contract';
import type { MemberSummary } from '@carnation/contract';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { ServerContext } from '../core/context';
import { members } from '../db/schema';
import { selectPhoto, toPhoto } from '../storage/photoUrls';
import { arePhotosBlurred, isMemberOnline } from './memberVisibility';

/** The selection for `toMemberSummary`. The query must also filter by a visibility predicate. */
export const memberSummaryColumns = {
  id: members.id,
  displayName: members.displayName,
  birthDate: members.birthDate,
  avatar: selectPhoto(members.avatarId),
  isBlurred: arePhotosBlurred,
  isOnline: isMemberOnline,
};

export type MemberSummaryRow = SelectResultFields<typeof memberSummaryColumns>;

export function toMemberSummary(context: ServerContext, row: MemberSummaryRow): MemberSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    age: getAge(row.birthDate, context.clock.now()),
    photo: row.avatar && toPhoto(context, row.avatar, row.isBlurred),
    isOnline: row.isOnline,
  };
}
