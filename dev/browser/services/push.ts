import { createFakePushService } from '../../push/fakePushService';
import { launchParameters } from '../launchParameters';
import { secureStorage, storage } from './storage';

export const push = createFakePushService({
  apiUrl: launchParameters.apiUrl,
  secureStorage,
  storage,
});
