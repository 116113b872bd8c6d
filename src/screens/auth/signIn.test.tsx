import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { callEndpoint } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { SESSION_TOKEN_KEY } from '@/services/storedSession';
import { ApiError } from '@/utils/apiError';
import { createSessionServices } from '../../../dev/testing/sessionServices';
import App from '../../../App';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn(), configureClient: jest.fn() }));
jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });

afterEach(() => queryClient.clear());

test('signs in with the native components and stores the token in the keychain', async () => {
  callEndpoint.mockImplementation(async ({ path }, input) => {
    if (path === '/auth/code') {
      return { expiresInSeconds: 600 };
    }
    if (path === '/auth/verify' && input.email === 'sam@example.com' && input.code === '042917') {
      return { token: 'session-token' };
    }
    throw new ApiError(path === '/auth/verify' ? 'invalid_code' : 'unreachable', { message: path });
  });
  const services = createSessionServices('http://127.0.0.1:1');
  const user = userEvent.setup();
  render(<App services={services} />);

  await user.press(await screen.findByRole('button', { name: 'Continue with e-mail' }));
  await user.paste(screen.getByLabelText('E-mail address'), ' Sam@Example.com ');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.type(await screen.findByLabelText('Sign-in code'), '111111');
  expect(await screen.findByText(/Code not valid/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Sign-in code'), ' 042 917\n');
  await waitFor(async () =>
    expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBe('session-token'),
  );
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
