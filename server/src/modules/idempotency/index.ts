import type { ServerModule } from '../../core/serverModule';
import { deleteExpiredResponses } from './repository';

export const idempotencyModule: ServerModule = {
  jobs: [
    { name: 'delete_expired_responses', schedule: '*/10 * * * *', run: deleteExpiredResponses },
  ],
};
