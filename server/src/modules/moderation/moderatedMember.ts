import type { ModeratedMember, NamedMember } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { memberSummaryColumns, toMemberSummary } from '../../access/memberSummary';
import type { ServerContext } from '../../core/context';
import { members } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';

/** Outside the queues, blurred photos stay blurred for a moderator too. */
export const moderatedMemberColumns = {
  ...memberSummaryColumns,
  status: members.status,
  statusReason: members.statusReason,
  role: nestSql(
    sql<
      ModeratedMember['role']
    >`select account.role from accounts account where account.id = ${members.id}`,
  ),
  isHidden: members.isHidden,
  createdAt: members.createdAt,
};

export type ModeratedMemberRow = SelectResultFields<typeof moderatedMemberColumns>;

export function toModeratedMember(
  context: ServerContext,
  row: ModeratedMemberRow,
): ModeratedMember {
  const { id, displayName, age, photo } = toMemberSummary(context, row);
  const { status, statusReason, role } = row;
  return {
    id,
    displayName,
    age,
    photo,
    status,
    statusReason,
    role,
    hidden: row.isHidden,
    createdAt: row.createdAt.toISOString(),
  };
}

export function selectNamedMember(memberId: SQLWrapper): SQL<NamedMember | null> {
  return nestSql(sql<NamedMember | null>`select json_build_object('id', named.id, 'displayName', named.display_name)
    from members named where named.id = ${memberId}`);
}
