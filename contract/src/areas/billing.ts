import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { timestampSchema } from '../core/primitives';

/** The bundle id on iOS and the package name on Android. */
export const APPLICATION_ID = 'social.carnation.app';

export const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

export const PLAN_IDS = ['1w', '1m', '3m', '12m'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** Returns the id of the subscription product, which is the same in both stores. */
export function getProductId(planId: PlanId): string {
  return `${APPLICATION_ID}.premium_${planId}`;
}

export function findPlanId(productId: string | null | undefined): PlanId | undefined {
  return PLAN_IDS.find(planId => getProductId(planId) === productId);
}

const MAX_RECEIPT_TOKEN_LENGTH = 20_000;

export const receiptSchema = z.object({
  store: z.enum(STORES),
  /** Informational: the server takes the plan from the store's answer. */
  planId: z.enum(PLAN_IDS),
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  token: z
    .string()
    .trim()
    .max(MAX_RECEIPT_TOKEN_LENGTH)
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const billingStatusSchema = z.object({
  isPremium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  /** The stores whose receipts this server can confirm. */
  availableStores: z.array(z.enum(STORES)),
  /** Null for a free member and for complimentary premium. */
  subscription: z
    .object({
      store: z.enum(STORES),
      planId: z.enum(PLAN_IDS),
      expiresAt: timestampSchema,
      isAutoRenewing: z.boolean(),
    })
    .nullable(),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;

export const billingEndpoints = {
  getBillingStatus: defineEndpoint({
    summary: 'Get the current plan and the stores that accept purchases',
    method: 'GET',
    path: '/billing/status',
    access: 'reader',
    response: billingStatusSchema,
  }),
  confirmReceipt: defineEndpoint({
    summary: 'Confirm a purchase with its store. A repeated receipt adds nothing',
    method: 'POST',
    path: '/billing/receipts',
    access: 'approved',
    body: receiptSchema,
    response: billingStatusSchema,
  }),
};
