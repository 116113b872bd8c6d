import { endpoints } from '@carnation/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { callEndpoint } from '@/api/client';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

let shouldThrow;

function FailingScreen() {
  if (shouldThrow) {
    throw new TypeError('cannot render sam@example.com');
  }
  return <Text>Recovered</Text>;
}

function renderCrash(me) {
  shouldThrow = true;
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  renderWithProviders(
    <CrashBoundary>
      <FailingScreen />
    </CrashBoundary>,
    { me },
  );
  consoleError.mockRestore();
}

test('sends feedback with the error class and without its message, then restarts', async () => {
  renderCrash({ status: 'approved', role: 'member' });
  await userEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
  await userEvent.paste(screen.getByLabelText('Your message'), 'It crashed');
  await userEvent.press(screen.getByRole('switch'));
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  const [endpoint, input] = callEndpoint.mock.lastCall;
  expect(endpoint).toBe(endpoints.createFeedback);
  expect(input.diagnostics.recentErrors).toEqual([
    expect.stringContaining('TypeError FailingScreen'),
  ]);
  expect(JSON.stringify(input)).not.toContain('sam@example.com');

  shouldThrow = false;
  await userEvent.press(await screen.findByRole('button', { name: 'Restart' }));
  expect(screen.getByText('Recovered')).toBeVisible();
});

test('offers only a restart while signed out', () => {
  renderCrash(null);
  expect(screen.getByRole('button')).toHaveAccessibleName('Restart');
});
