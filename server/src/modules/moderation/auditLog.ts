import type { AuditAction } from '@carnation/contract';
import type { AccountContext } from '../../core/context';
import { auditEntries } from '../../db/schema';

export interface NewAuditEntry {
  action: AuditAction;
  /** The id or code of what was changed. */
  targetId?: string;
  /** The affected member. Deleting that account erases `details`. */
  memberId?: string | null;
  /** A reason or a title, shown as it is. */
  details?: string;
}

/** Records an action of the viewer. Call it in the transaction of the action. */
export async function recordAuditEntry(
  { db, clock, viewer }: AccountContext,
  entry: NewAuditEntry,
): Promise<void> {
  await db
    .insert(auditEntries)
    .values({ ...entry, moderatorId: viewer.id, createdAt: clock.now() });
}
