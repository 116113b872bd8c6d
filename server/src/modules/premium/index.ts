import type { ServerModule } from '../../core/serverModule';
import { endExpiredPremiumJob } from './entitlement';

export const premiumModule: ServerModule = {
  jobs: [endExpiredPremiumJob],
};
