import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { deleteExpiredCredentials } from './repository';
import { requestCode, signOut, verifyCode } from './service';

export const authModule: ServerModule = {
  routes: [
    defineRoute(endpoints.requestCode, requestCode),
    defineRoute(endpoints.verifyCode, verifyCode),
    defineRoute(endpoints.signOut, signOut),
  ],
  jobs: [
    { name: 'delete_expired_credentials', schedule: '7 * * * *', run: deleteExpiredCredentials },
  ],
};
