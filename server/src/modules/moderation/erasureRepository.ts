import { eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../core/context';
import { appeals, auditEntries, bans, members } from '../../db/schema';

/**
 * Erases the reasons that moderators gave about the member, and the member's name in the reasons
 * and appeals of those whom the member reported or moderated. Open reports keep their evidence.
 */
export async function eraseModerationTexts({ db }: ServerContext, memberId: string): Promise<void> {
  await db
    .update(auditEntries)
    .set({ details: '', targetId: null })
    .where(eq(auditEntries.memberId, memberId));
  const [member] = await db
    .select({ displayName: members.displayName })
    .from(members)
    .where(eq(members.id, memberId));
  if (!member) {
    return;
  }
  const escapedName = member.displayName.replace(/[\\^$.|?*+()[\]{}]/g, '\\$&');
  // ASCII boundaries keep "Al" out of "Also" and still match in scripts without spaces.
  const namePattern = `(?<![A-Za-z])${escapedName}(?![A-Za-z])`;
  const removeName = (column: AnyPgColumn): SQL =>
    sql`regexp_replace(${column}, ${namePattern}, '…', 'gi')`;
  const isRelated = (column: AnyPgColumn): SQL => sql`${column} = any(array(
    select report_case.owner_id from reports report join report_cases report_case on report_case.id = report.case_id
      where report.reporter_id = ${memberId}
    union select entry.member_id from audit_entries entry where entry.moderator_id = ${memberId} and entry.details <> ''))`;

  await db.update(auditEntries).set({ details: removeName(auditEntries.details) })
    .where(sql`${auditEntries.details} ~* ${namePattern}
      and (${auditEntries.moderatorId} = ${memberId} or ${isRelated(auditEntries.memberId)})`);
  await db
    .update(appeals)
    .set({ text: removeName(appeals.text), declineReason: removeName(appeals.declineReason) })
    .where(isRelated(appeals.memberId));
  await db
    .update(bans)
    .set({ previousStatusReason: removeName(bans.previousStatusReason) })
    .where(isRelated(bans.memberId));
  await db
    .update(members)
    .set({ statusReason: removeName(members.statusReason) })
    .where(sql`${members.statusReason} ~* ${namePattern} and ${isRelated(members.id)}`);
}
