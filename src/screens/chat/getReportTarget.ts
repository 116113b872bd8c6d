import type { Conversation, ReportTarget } from '@carnation/contract';

/** Returns null when the partner is gone, or is unavailable and no message was ever exchanged. */
export function getReportTarget({
  reportableMessageId,
  partner,
  partnerId,
  lastSequence,
}: Conversation): ReportTarget | null {
  if (reportableMessageId) {
    return { targetType: 'message', targetId: reportableMessageId };
  }
  return partnerId && (partner || lastSequence > 0)
    ? { targetType: 'user', targetId: partnerId }
    : null;
}
