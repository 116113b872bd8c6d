import { AUTO_HIDE_REPORTER_COUNT, COMING_OUT_GROUP_ID } from '@carnation/contract';
import { publishEvent } from '../../core/context';
import type { ServerContext } from '../../core/context';
import { emitToAccount } from '../../realtime/emit';
import { countEffectiveReporters } from './repository';
import { isMemberSubject, updateSubjectHidden } from './targetRepository';
import type { ReportSubject } from './targetRepository';

export async function announceVisibilityChange(
  context: ServerContext,
  memberId: string,
): Promise<void> {
  emitToAccount(context, memberId, 'account.changed');
  await publishEvent(context, 'member.visibilityChanged', { memberId });
}

async function hasReachedThreshold(
  context: ServerContext,
  { subjectId }: ReportSubject,
): Promise<boolean> {
  return (
    subjectId !== COMING_OUT_GROUP_ID &&
    (await countEffectiveReporters(context, subjectId)) >= AUTO_HIDE_REPORTER_COUNT
  );
}

async function setHidden(
  context: ServerContext,
  subject: ReportSubject,
  isHidden: boolean,
): Promise<void> {
  if ((await updateSubjectHidden(context, subject, isHidden)) && isMemberSubject(subject)) {
    await announceVisibilityChange(context, subject.subjectId);
  }
}

export async function hideAtThreshold(
  context: ServerContext,
  subject: ReportSubject,
): Promise<void> {
  if (await hasReachedThreshold(context, subject)) {
    await setHidden(context, subject, true);
  }
}

export async function restoreBelowThreshold(
  context: ServerContext,
  subject: ReportSubject,
): Promise<void> {
  if (!(await hasReachedThreshold(context, subject))) {
    await setHidden(context, subject, false);
  }
}
