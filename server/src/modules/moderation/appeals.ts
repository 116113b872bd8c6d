import type { Appeal, Input, Output, Paged, PagingQuery, QueuedAppeal } from '@carnation/contract';
import { requireAccess } from '../../access/accountState';
import type { RequestContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { lockMemberStatus } from '../account/repository';
import { withReportLock } from '../reports/repository';
import { recordAuditEntry } from './auditRepository';
import { findAppeal, findQueuedAppeals, insertAppeal, updateDeclineReason } from './banRepository';
import type { AppealRow } from './banRepository';
import { liftBan } from './bans';
import { toModeratedMember } from './moderatedMember';

function toAppeal({ id, text, declineReason, createdAt }: AppealRow): Appeal {
  return {
    id,
    text,
    state: declineReason === null ? 'open' : 'declined',
    declineReason,
    createdAt: createdAt.toISOString(),
  };
}

export async function getOwnAppeal(context: RequestContext): Promise<Output<'getOwnAppeal'>> {
  const appeal = await findAppeal(context, 'memberId', context.viewer.id);
  return { appeal: appeal ? toAppeal(appeal) : null };
}

export function createAppeal(
  context: RequestContext,
  { text }: Input<'createAppeal'>,
): Promise<Appeal> {
  const { id: memberId, role } = context.viewer;
  return withTransaction(context, async transaction => {
    // An unban can have committed since the request was authenticated.
    requireAccess({ role, status: await lockMemberStatus(transaction, memberId) }, 'banned');
    const appeal = await insertAppeal(transaction, memberId, text);
    if (!appeal) {
      throw new ApiError('already_appealed', 'a ban allows one appeal');
    }
    return toAppeal(appeal);
  });
}

export async function listQueuedAppeals(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<QueuedAppeal>> {
  return mapPage(await findQueuedAppeals(context, paging), row => ({
    id: row.appeal.id,
    text: row.appeal.text,
    member: toModeratedMember(context, row),
    queuedAt: row.appeal.createdAt.toISOString(),
  }));
}

async function requireOpenAppeal(context: RequestContext, id: string): Promise<AppealRow> {
  const appeal = requireFound(await findAppeal(context, 'id', id));
  if (appeal.declineReason !== null) {
    throw new ApiError('already_decided', `appeal ${id} is already declined`);
  }
  return appeal;
}

export function acceptAppeal(
  context: RequestContext,
  { id }: Input<'acceptAppeal'>,
): Promise<void> {
  return withReportLock(context, async transaction => {
    const { memberId } = await requireOpenAppeal(transaction, id);
    await liftBan(transaction, memberId, 'appeal_accepted');
  });
}

export function declineAppeal(
  context: RequestContext,
  { id, reason }: Input<'declineAppeal'>,
): Promise<void> {
  return withReportLock(context, async transaction => {
    const { memberId } = await requireOpenAppeal(transaction, id);
    await updateDeclineReason(transaction, id, reason);
    await recordAuditEntry(transaction, { action: 'appeal_declined', memberId, details: reason });
  });
}
