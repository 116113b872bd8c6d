import { DAY_MS, endpoints, MINUTE_MS } from '@carnation/contract';
import fc from 'fast-check';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startChatDevice } from '../../../dev/chat/chatDevice';
import { createChatPair, openChat } from '../../../dev/testing/chatActions';
import type { ChatSide } from '../../../dev/testing/chatActions';
import { createMemoryStorage } from '../../../dev/testing/sessionServices';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { MAX_CACHED_MESSAGE_COUNT, MAX_CACHED_THREAD_COUNT } from './threadCache';
import type { ChatOptions } from './types';

const server = await setUpTestServer();
afterEach(() => vi.restoreAllMocks());

const POLLING = { interval: 10 };
const createTexts = (length: number) => Array.from({ length }, (_, index) => `text ${index}`);

function advanceDeviceClock(offsetMs: number) {
  const getRealTime = Date.now;
  return vi.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

async function startDevice(side: ChatSide, overrides?: Partial<ChatOptions>) {
  const device = await startChatDevice(server.url, side, overrides);
  onTestFinished(device.stop);
  const { client, storage } = device;
  const { conversationId } = side;
  const getMessages = () => client.store.getState().threads[conversationId]?.messages;
  return {
    ...device,
    getMessages,
    getTexts: () => getMessages()?.map(message => message.text),
    getOutbox: () => client.store.getState().outbox,
    sendText: (text: string) => client.sendMessage({ conversationId, text }),
    readStorage: async () =>
      (await Promise.all((await storage.getAllKeys()).map(key => storage.getItem(key)))).join(),
    openThread() {
      client.openThread(conversationId);
      return client.synchronizeThread(conversationId);
    },
  };
}

async function sendTexts(sender: ChatSide, texts: string[]) {
  for (let index = 0; index < texts.length; index += 50) {
    server.clock.advance(MINUTE_MS);
    await Promise.all(texts.slice(index, index + 50).map(text => sender.sendText(text)));
  }
}

test('keeps the outbox and the draft across an app restart, for that member only', async () => {
  const [sam, malik] = await createChatPair(server);
  const { storage, ...firstRun } = await startDevice(sam);
  firstRun.socket.disconnect();
  firstRun.client.setDraft(sam.conversationId, 'draft');
  await Promise.all(createTexts(12).map(firstRun.sendText));
  firstRun.stop();

  expect((await startDevice(malik, { storage })).getOutbox()).toEqual([]);
  const secondRun = await startDevice(sam, { storage });
  expect(secondRun.client.getDraft(sam.conversationId)).toBe('draft');
  await expect.poll(secondRun.getOutbox).toEqual([]);
  expect((await malik.listMessages()).map(({ text }) => text)).toEqual(createTexts(12));
});

test('loses, doubles and reorders nothing when the server restarts while sending', async () => {
  const [sam, malik] = await createChatPair(server);
  const [sender, recipient] = [await startDevice(sam), await startDevice(malik)];
  await Promise.all([sender.openThread(), recipient.openThread()]);
  await Promise.all(createTexts(55).map(sender.sendText));
  await server.restart();
  await expect.poll(sender.getTexts).toEqual(createTexts(55));
  await expect.poll(recipient.getTexts).toEqual(createTexts(55));
});

test('sends nothing that could not be stored', async () => {
  const [sam] = await createChatPair(server);
  const storage = createMemoryStorage();
  const device = await startDevice(sam, { storage });
  vi.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(device.sendText('first')).rejects.toThrow('could not be written');
  await device.sendText('second');
  await expect.poll(device.getTexts).toEqual(['second']);
});

test('waits after code "rate" and then sends in order', async () => {
  const [sam] = await createChatPair(server);
  const device = await startDevice(sam);
  await Promise.all(createTexts(60).map(text => sam.sendText(text)));
  device.socket.prependAny((name, error) => {
    if (name === 'error') {
      server.clock.advance(MINUTE_MS);
      error.retryAfterMs = 1;
    }
  });
  const rateFlags = new Set<boolean>();
  device.client.store.subscribe(state => rateFlags.add(state.isRateLimited));
  await Promise.all(['first', 'second'].map(device.sendText));
  await expect.poll(() => device.getTexts()?.slice(-2)).toEqual(['first', 'second']);
  expect(rateFlags).toContain(true);
});

test('marks refused messages as failed, continues with the next, and retries on request', async () => {
  const [sam, malik] = await createChatPair(server);
  const device = await startDevice(sam);
  const getFailureCodes = () => device.getOutbox().map(entry => entry.failureCode);
  await malik.api.call(endpoints.blockMember, { memberId: sam.id });
  const localPhoto = { uri: 'missing.jpg', width: 1, height: 1 };
  await device.client.sendMessage({ conversationId: sam.conversationId, text: '', localPhoto });
  const clientId = await device.sendText('text');
  await expect.poll(getFailureCodes).toEqual(['photo_unavailable', 'conversation_unavailable']);
  await malik.api.call(endpoints.unblockMember, { memberId: sam.id });
  device.client.retryMessage(clientId);
  await expect.poll(device.getTexts).toEqual(['text']);
});

test('deletes the local photo of a sent or discarded message, and retains a queued one', async () => {
  const [sam] = await createChatPair(server);
  const photoPicker = {
    deletePhoto: vi.fn().mockResolvedValue(undefined),
    deleteOrphanedPhotos: vi.fn().mockResolvedValue(undefined),
  };
  const queuedPhoto = { uri: 'dev/fixtures/faces/one-face.jpg', width: 1, height: 1 };
  const discardedPhoto = { ...queuedPhoto, uri: 'discarded.jpg' };
  const { storage, client, ...firstRun } = await startDevice(sam, { photoPicker });
  const sendPhoto = localPhoto =>
    client.sendMessage({ conversationId: sam.conversationId, text: '', localPhoto });
  firstRun.socket.disconnect();
  await sendPhoto(queuedPhoto);
  client.discardMessage(await sendPhoto(discardedPhoto));
  await expect.poll(firstRun.readStorage).not.toContain(discardedPhoto.uri);
  firstRun.stop();

  const secondRun = await startDevice(sam, { storage, photoPicker });
  expect(photoPicker.deleteOrphanedPhotos).toHaveBeenLastCalledWith([queuedPhoto]);
  await expect.poll(secondRun.getOutbox).toEqual([]);
  expect(photoPicker.deletePhoto.mock.calls).toEqual([[discardedPhoto], [queuedPhoto]]);
});

test('shows 250 messages that arrived while the socket was down, in order', async () => {
  const [sam, malik] = await createChatPair(server);
  const device = await startDevice(sam);
  await device.openThread();
  device.socket.disconnect();
  await sendTexts(malik, createTexts(250));
  device.socket.connect();
  await expect.poll(device.getTexts).toEqual(createTexts(250));
});

test('removes a message from a closed, stored thread that was unsent while offline', async () => {
  const [sam, malik] = await createChatPair(server);
  const device = await startDevice(sam);
  const { id } = await malik.sendText('secret');
  await device.client.synchronizeThread(sam.conversationId);
  await expect.poll(device.readStorage).toContain('secret');
  device.socket.disconnect();
  await malik.api.call(endpoints.unsendMessage, { id });
  device.socket.connect();
  await expect.poll(device.readStorage).not.toContain('secret');
});

test('removes an expired message from storage without reaching the server', async () => {
  const [sam, malik] = await createChatPair(server);
  await sam.api.call(endpoints.setMessageLifetime, { id: sam.conversationId, lifetimeHours: 24 });
  await malik.sendText('secret');
  const { storage, ...firstRun } = await startDevice(sam);
  await firstRun.openThread();
  await expect.poll(firstRun.readStorage).toContain('secret');
  firstRun.stop();
  advanceDeviceClock(DAY_MS + server.clock.now().getTime() - Date.now());
  const secondRun = await startDevice(sam, {
    storage,
    callEndpoint: () => Promise.reject(new Error('offline')),
  });
  expect(secondRun.getTexts()).toEqual([]);
  await expect.poll(secondRun.readStorage).not.toContain('secret');
});

test('replaces the expired photo URLs of a cached thread', async () => {
  const [sam, malik] = await createChatPair(server);
  await malik.sendText('', { photoUrl: (await malik.createUpload()).url });
  const device = await startDevice(sam);
  const isPhotoServed = async () =>
    (await fetch(String(device.getMessages()?.[0]?.photoUrl), { method: 'HEAD' })).ok;
  await device.openThread();
  advanceDeviceClock(2 * DAY_MS);
  await device.openThread();
  expect(await isPhotoServed()).toBe(true);
});

test('bounds the number of cached threads and messages, and pages back to the first message', async () => {
  const [sam, malik] = await createChatPair(server);
  const device = await startDevice(sam);
  for (let index = 0; index < MAX_CACHED_THREAD_COUNT + 2; index += 1) {
    await (await openChat(await server.createMember(), sam)).sendText('Hello');
  }
  await sendTexts(malik, createTexts(120));
  await expect.poll(device.getTexts).toEqual(createTexts(120).slice(-MAX_CACHED_MESSAGE_COUNT));
  await expect.poll(device.readStorage).toContain('text 119');
  await expect.poll(device.storage.getAllKeys).toHaveLength(MAX_CACHED_THREAD_COUNT);
  await device.openThread();
  await device.client.loadOlderMessages(sam.conversationId);
  await device.client.loadOlderMessages(sam.conversationId);
  expect(device.getTexts()).toEqual(createTexts(120));
});

test("converges on the server's history after any sequence of changes and disconnects", async () => {
  const actionNames = [
    'receive',
    'send',
    'unsend',
    'read',
    'clear',
    'block',
    'unblock',
    'disconnect',
    'connect',
  ] as const;
  const actionsArbitrary = fc.array(fc.constantFrom(...actionNames, 'receive', 'send'), {
    minLength: 8,
    maxLength: 20,
  });
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async names => {
      const [sam, malik] = await createChatPair(server, { isPremium: true });
      const device = await startDevice(sam);
      await device.openThread();
      const receivedIds = [(await malik.sendText('first')).id];
      const actions = {
        receive: async () =>
          receivedIds.push(...[(await malik.trySendText('received')).id ?? []].flat()),
        send: () => device.sendText('sent'),
        unsend: () => malik.api.send(endpoints.unsendMessage, { id: String(receivedIds.shift()) }),
        read: malik.markRead,
        clear: () => sam.api.call(endpoints.clearConversation, { id: sam.conversationId }),
        block: () => malik.api.call(endpoints.blockMember, { memberId: sam.id }),
        unblock: () => malik.api.call(endpoints.unblockMember, { memberId: sam.id }),
        disconnect: () => device.socket.disconnect(),
        connect: () => device.socket.active || device.socket.connect(),
      };
      for (const name of [...names, 'unblock', 'connect'] as const) {
        await actions[name]();
      }
      await expect
        .poll(() => device.getOutbox().filter(entry => !entry.failureCode), POLLING)
        .toEqual([]);
      await expect.poll(device.getMessages, POLLING).toEqual(await sam.listMessages());
      device.stop();
    }),
    { numRuns: 20 },
  );
});
