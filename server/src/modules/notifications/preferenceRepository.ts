import type { Input, Language, NotificationPreference, PreferenceType } from '@carnation/contract';
import { eq, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { accounts, notificationPreferences } from '../../db/schema';

/** A subquery for one row `(push, email)`: the member's choices, or else the defaults. */
export function selectChannels(memberId: SQLWrapper | string, preferenceType: SQLWrapper): SQL {
  return sql`(select coalesce(choice.push, not owner.is_protected) as push,
      coalesce(choice.email, not owner.is_protected and ${preferenceType} in ('message', 'invite')) as email
    from members owner left join notification_preferences choice
      on choice.member_id = owner.id and choice.type = ${preferenceType}
    where owner.id = ${memberId})`;
}

export async function findPreferences(
  { db }: ServerContext,
  memberId: string,
): Promise<NotificationPreference[]> {
  const { rows } = await db.execute<NotificationPreference>(sql`
    select preference.type, channels.push, channels.email
    from unnest(enum_range(null::preference_type)) preference(type),
      lateral ${selectChannels(memberId, sql`preference.type`)} channels
    order by preference.type`);
  return rows;
}

/** Leaves an omitted channel unchanged. Resolves to the unsubscribe token of the preference. */
export async function upsertPreference(
  { db }: ServerContext,
  memberId: string,
  preference: Input<'updateNotificationPreference'>,
): Promise<string> {
  const [row] = await db
    .insert(notificationPreferences)
    .values({ memberId, ...preference })
    .onConflictDoUpdate({
      target: [notificationPreferences.memberId, notificationPreferences.type],
      set: preference,
    })
    .returning({ unsubscribeToken: notificationPreferences.unsubscribeToken });
  return requireFound(row).unsubscribeToken;
}

export interface MailSubscription {
  memberId: string;
  type: PreferenceType;
  language: Language;
}

export async function findMailSubscription(
  { db }: ServerContext,
  unsubscribeToken: string,
): Promise<MailSubscription | undefined> {
  const { memberId, type } = notificationPreferences;
  const [row] = await db
    .select({ memberId, type, language: accounts.language })
    .from(notificationPreferences)
    .innerJoin(accounts, eq(accounts.id, memberId))
    .where(eq(notificationPreferences.unsubscribeToken, unsubscribeToken));
  return row;
}
