import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { endExpiredPremiumJob } from './entitlement';
import { confirmReceipt, getBillingStatus } from './receipts';
import { checkSubscriptionJob, enqueueDueSubscriptionChecksJob } from './subscriptionJobs';

export const premiumModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getBillingStatus, getBillingStatus),
    defineRoute(endpoints.confirmReceipt, confirmReceipt),
  ],
  jobs: [endExpiredPremiumJob, checkSubscriptionJob, enqueueDueSubscriptionChecksJob],
};
