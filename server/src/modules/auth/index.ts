import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { confirmEmailChange, requestEmailChange } from './emailChange';
import { getPinStatus, removePin, setPin, verifyPin } from './pins';
import { deleteExpiredCredentials } from './repository';
import { requestCode, requestPinReset, verifyCode } from './service';
import { listSessions, revokeSession, signOut } from './sessions';

export const authModule: ServerModule = {
  routes: [
    defineRoute(endpoints.requestCode, requestCode),
    defineRoute(endpoints.verifyCode, verifyCode),
    defineRoute(endpoints.signOut, signOut),
    defineRoute(endpoints.getPinStatus, getPinStatus),
    defineRoute(endpoints.setPin, setPin),
    defineRoute(endpoints.verifyPin, verifyPin),
    defineRoute(endpoints.removePin, removePin),
    defineRoute(endpoints.requestPinReset, requestPinReset),
    defineRoute(endpoints.listSessions, listSessions),
    defineRoute(endpoints.revokeSession, revokeSession),
    defineRoute(endpoints.requestEmailChange, requestEmailChange),
    defineRoute(endpoints.confirmEmailChange, confirmEmailChange),
  ],
  jobs: [
    { name: 'delete_expired_credentials', schedule: '7 * * * *', run: deleteExpiredCredentials },
  ],
};
