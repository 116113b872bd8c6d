// Each block holds literal values that a release wrote. Add a block for a new format; never edit one.
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { useAppLock } from '@/stores/appLock';
import { createSessionServices } from '../../dev/testing/sessionServices';
import { checkDevicePin, restoreAppLock } from './appLock/devicePin';
import { startChatClient } from './chat/chatClient';
import { createTraySynchronizer } from './notifications/traySynchronizer';
import { getSocket, initializeSocket } from './realtime/socket';
import { readStoredSession } from './storedSession';

async function createServices(storageName, values) {
  const services = createSessionServices('https://api.carnation.test');
  for (const [key, value] of Object.entries(values)) {
    await services[storageName].setItem(key, value);
  }
  return services;
}

/** The socket is never connected. */
function startOfflineChat(services, appVersion) {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  initializeSocket(services.apiUrl);
  const options = { ...services, appVersion, memberId: 'member', socket: getSocket() };
  return startChatClient(options, controller.signal);
}

describe('values stored by version 1.0.0', () => {
  test('restores the session', async () => {
    const services = await createServices('secureStorage', { 'session.token': 'token' });
    await services.storage.setItem('session.isActive', 'true');
    expect(await readStoredSession(services)).toEqual({ token: 'token', hasMarker: true });
  });

  test('restores the lock, and accepts the PIN and the duress PIN', async () => {
    const services = await createServices('secureStorage', {
      'appLock.isSignInNeutral': 'true',
      'appLock.pin': JSON.stringify({
        salt: '5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a5a',
        pinHash: 'b34fdc4203f81a721b122503b9d470bd1bf4ab915bcb5a5e205252769a95f7f8',
        duressPinHash: '8d1d52905f71014cc1699bf58b225b71144337e0b30005409ce08483914dc78e',
        failureCount: 0,
      }),
    });
    await restoreAppLock(services);
    expect(useAppLock.getState()).toMatchObject({ isLocked: true, isSignInNeutral: true });
    expect(await checkDevicePin(services, '042917')).toBe('correct');
    expect(await checkDevicePin(services, '555555')).toBe('duress');
  });

  test('restores the outbox and the drafts in a later version', async () => {
    const entry = {
      clientId: 'client',
      conversationId: 'conversation',
      order: 1,
      text: 'queued',
      localPhoto: { uri: 'file:///cache/pickedPhotos/photo.jpg', width: 4, height: 3 },
      failureCode: 'spam',
    };
    const services = await createServices('storage', {
      'chat.member.outbox.client': JSON.stringify(entry),
      'chat.member.draft.conversation': '"draft"',
    });
    const client = await startOfflineChat(services, '99.0.0');
    expect(client.store.getState().outbox).toMatchObject([entry]);
    expect(client.getDraft('conversation')).toBe('draft');
  });

  test('restores a thread in the same version, and removes it in a later one', async () => {
    const thread = { messages: [] };
    const services = await createServices('storage', {
      'chat.member.thread.conversation': JSON.stringify({
        appVersion: '1.0.0',
        thread,
        usedAtMs: 0,
      }),
    });
    const restoreThreads = async appVersion =>
      (await startOfflineChat(services, appVersion)).store.getState().threads;
    expect(await restoreThreads('1.0.0')).toEqual({ conversation: thread });
    expect(await restoreThreads('99.0.0')).toEqual({});
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('does not display a handled notification again', async () => {
    const { storage } = await createServices('storage', { 'notifications.handledIds': 'a,b' });
    const tray = { listDisplayedIds: async () => [], display: vi.fn() };
    const synchronizeTray = createTraySynchronizer({
      tray,
      storage,
      prepareNotification: async ({ id }) => id,
    });
    await synchronizeTray({ notifications: ['a', 'b', 'c'].map(id => ({ id })) });
    expect(tray.display.mock.calls).toEqual([['c']]);
  });
});
