import { endpoints } from '@carnation/contract';
import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { SESSION_TOKEN_KEY } from '@/services/storedSession';
import { registerSignOutCleanup, useSession } from '@/stores/session';
import { createSessionServices } from '../../dev/testing/sessionServices';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { callEndpoint, configureClient } from './client';
import { queryClient } from './queryClient';
import { sendRevocations } from './revocations';
import { restoreSession, signOut, startSession } from './session';

vi.mock('expo-image', () => ({ Image: { clearDiskCache: vi.fn(), clearMemoryCache: vi.fn() } }));
vi.mock('@/components/confirmAction', () => ({ resolveConfirmation: vi.fn() }));
vi.mock('@/components/notices', () => ({ hideNotice: vi.fn() }));
vi.mock('@/navigation/navigationRef', () => ({}));

let server: TestServer;
let services: ReturnType<typeof createSessionServices>;
let token: string;

const getAccount = () => callEndpoint(endpoints.getMe, {}, { token });
const expectRevokedToken = () =>
  vi.waitFor(() => expect(getAccount()).rejects.toMatchObject({ code: 'unauthenticated' }), 10_000);

beforeAll(async () => {
  server = await startTestServer();
  configureClient({ apiUrl: server.url, onSessionExpired: () => signOut(services) });
});
beforeEach(async () => {
  services = createSessionServices(server.url);
  ({ token } = await server.createMember());
});
afterEach(async () => {
  vi.useRealTimers();
  await signOut(services);
  onlineManager.setOnline(true);
});
afterAll(() => server.close());

test('an offline sign-out erases the device at once and revokes the token when online', async () => {
  await startSession(services, token);
  await services.storage.setItem('draft', 'private');
  vi.useFakeTimers();
  await queryClient.fetchQuery({
    queryKey: ['key'],
    queryFn: () => 1,
    meta: { isPersisted: true },
  });
  const unregisterFailingCleanup = registerSignOutCleanup(() => {
    throw new Error('cleanup failed');
  });
  onlineManager.setOnline(false);

  await signOut(services);
  unregisterFailingCleanup();
  await vi.advanceTimersByTimeAsync(5000);
  vi.useRealTimers();

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  await expect(getAccount()).rejects.toMatchObject({ code: 'offline' });

  onlineManager.setOnline(true);
  await expect(getAccount()).resolves.toHaveProperty('id');
  await sendRevocations(services.secureStorage);
  await expectRevokedToken();
});

test('discards and revokes a keychain token of a previous install', async () => {
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  await restoreSession(services);
  expect(useSession.getState()).toEqual({ isRestored: true, token: null });
  await expectRevokedToken();
});

test('rejects a response that arrives after sign-out', async () => {
  await startSession(services, token);
  const [result] = await Promise.allSettled([getAccount(), signOut(services)]);
  expect(result).toMatchObject({ reason: { code: 'cancelled' } });
});

test('signs out on unauthenticated, but not on invalid_code', async () => {
  await startSession(services, token);
  await expect(
    callEndpoint(endpoints.verifyCode, { email: 'other@example.com', code: '000000' }),
  ).rejects.toMatchObject({ code: 'invalid_code', status: 401 });
  expect(useSession.getState().token).toBe(token);

  await callEndpoint(endpoints.signOut, {});
  await expectRevokedToken();
  expect(useSession.getState().token).toBeNull();
});
