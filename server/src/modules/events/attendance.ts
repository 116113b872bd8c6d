import type { CommunityEvent, Input, Output } from '@carnation/contract';
import { requireVisibleEvent } from '../../access/contentVisibility';
import { toMemberSummary } from '../../access/memberSummary';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { ApiError, NotFoundError, requireFound } from '../../core/errors';
import { EMPTY_PAGE, mapPage } from '../../db/paging';
import {
  findAttendees,
  findInvitability,
  findInvitees,
  insertInvitations,
  upsertAttendance,
} from './attendeeRepository';
import { getEvent, requireManagedEvent, requireOpenEvent, withEventLock } from './events';
import { findEvent } from './readRepository';

export function setAttendance(
  context: RequestContext,
  { id, state }: Input<'setAttendance'>,
): Promise<CommunityEvent> {
  return withEventLock(context, { id }, async transaction => {
    requireOpenEvent(transaction, await requireVisibleEvent(transaction, id));
    await upsertAttendance(transaction, [id], state);
    return getEvent(transaction, { id });
  });
}

export async function listAttendees(
  context: RequestContext,
  { id, ...paging }: Input<'listAttendees'>,
): Promise<Output<'listAttendees'>> {
  const { areAttendeesVisible } = requireFound(await findEvent(context, id));
  return areAttendeesVisible
    ? mapPage(await findAttendees(context, id, paging), row => toMemberSummary(context, row))
    : EMPTY_PAGE;
}

export async function listInvitees(
  context: RequestContext,
  { id, ...paging }: Input<'listInvitees'>,
): Promise<Output<'listInvitees'>> {
  const event = await requireManagedEvent(context, id);
  return mapPage(await findInvitees(context, event, paging), row => ({
    ...toMemberSummary(context, row),
    isInvited: row.isInvited,
  }));
}

export function inviteToEvent(
  context: RequestContext,
  input: Input<'inviteToEvent'>,
): Promise<Output<'inviteToEvent'>> {
  return withEventLock(context, input, async transaction => {
    const event = await requireManagedEvent(transaction, input.id);
    requireOpenEvent(transaction, event);
    const requestedIds = [...new Set(input.memberIds)];
    const candidates = await findInvitability(transaction, event, requestedIds);
    if (candidates.length < requestedIds.length) {
      throw new NotFoundError();
    }
    if (candidates.some(candidate => !candidate.isInvitable)) {
      throw new ApiError(
        'follower_required',
        'memberIds must be followers whom the host can invite',
      );
    }
    const invitation = {
      eventId: event.id,
      inviterId: event.hostType === 'page' ? null : context.viewer.id,
    };
    const memberIds = await insertInvitations(transaction, {
      ...invitation,
      memberIds: requestedIds,
    });
    if (memberIds.length > 0) {
      await publishEvent(transaction, 'event.invited', { ...invitation, memberIds });
    }
    return { invitedCount: memberIds.length };
  });
}
