import { createFakePushService } from '../../push/fakePushService';
import { launchParameters } from '../launchParameters';
import { createTabStorage } from './storage';

export const push = createFakePushService({
  apiUrl: launchParameters.apiUrl,
  secureStorage: createTabStorage('secureStorage'),
  storage: createTabStorage('storage'),
});

// End-to-end tests run without the control panel and dispatch this event instead.
window.addEventListener('emitNotification', event => push.emit((event as CustomEvent).detail));
