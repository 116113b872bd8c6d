import { createFakePushService } from '../../push/fakePushService';
import { launchParameters } from '../launchParameters';
import { secureStorage, storage } from './storage';

export const push = createFakePushService({
  apiUrl: launchParameters.apiUrl,
  secureStorage,
  storage,
});

// End-to-end tests run without the control panel and dispatch this event instead.
window.addEventListener('emitNotification', event => push.emit((event as CustomEvent).detail));
