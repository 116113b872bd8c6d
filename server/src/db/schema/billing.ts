import { PLAN_IDS, STORES } from '@carnation/contract';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn, createSparseIndex } from '../references';

export const storeEnum = pgEnum('billing_store', STORES);
export const planEnum = pgEnum('billing_plan', PLAN_IDS);

/** The latest answer of a store about each subscription. */
export const storeSubscriptions = pgTable(
  'store_subscriptions',
  {
    id: createIdColumn(),
    memberId: createMemberColumn(),
    store: storeEnum().notNull(),
    /** Apple's original transaction id or Google's purchase token. */
    externalId: text().notNull(),
    planId: planEnum().notNull(),
    expiresAt: createTimeColumn().notNull(),
    isAutoRenewing: boolean().notNull(),
    isSandbox: boolean().notNull(),
    /** The start of the request that the store answered. */
    checkedAt: createTimeColumn().notNull(),
    /** Null once the subscription can no longer resume without a new purchase. */
    nextCheckAt: createTimeColumn(),
  },
  table => [
    uniqueIndex('store_subscriptions_external_index').on(table.store, table.externalId),
    index('store_subscriptions_member_index').on(table.memberId, table.expiresAt),
    createSparseIndex('store_subscriptions_next_check_index', table.nextCheckAt),
  ],
);
