import { PLAN_IDS, type PlanId } from '@carnation/contract';
import { z } from 'zod';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'slow', 'refused'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const fakeReceiptSchema = z.object({
  prefix: z.literal('fake'),
  outcome: z.enum(BILLING_OUTCOMES),
  planId: z.enum(PLAN_IDS),
  purchasedAtMs: z.coerce.number().int(),
});

export function createFakeToken(planId: PlanId, outcome: BillingOutcome = 'succeed'): string {
  return ['fake', outcome, planId, Date.now(), Math.random().toString(36).slice(2)].join('.');
}

export function parseFakeToken(token: string): z.infer<typeof fakeReceiptSchema> | undefined {
  const [prefix, outcome, planId, purchasedAtMs] = token.split('.');
  return fakeReceiptSchema.safeParse({ prefix, outcome, planId, purchasedAtMs }).data;
}
