import { NavigationContainer } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { OnboardingScreen } from './OnboardingScreen';

jest.useFakeTimers();

test('the Android back button opens the previous step and keeps its input', async () => {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(async () => [...listeners].reverse().some(listener => listener()));
  const user = userEvent.setup();
  renderWithProviders(
    <NavigationContainer>
      <OnboardingScreen />
    </NavigationContainer>,
    { me: { status: 'new' }, services: { DateTimePicker: () => null } },
  );

  await user.paste(screen.getByLabelText('Display name'), 'Robin');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('Step 2 of 6')).toBeOnTheScreen();

  expect(await pressBack()).toBe(true);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin');
  expect(await pressBack()).toBe(false);
});
