import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { MeContext } from '@/api/me';
import { queryClient } from '@/api/queryClient';
import { ServicesProvider } from '@/services/ServicesContext';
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
  render(
    <ServicesProvider services={{ DateTimePicker: () => null }}>
      <QueryClientProvider client={queryClient}>
        <MeContext value={{ status: 'new' }}>
          <NavigationContainer>
            <OnboardingScreen />
          </NavigationContainer>
        </MeContext>
      </QueryClientProvider>
    </ServicesProvider>,
  );

  await user.paste(screen.getByLabelText('Display name'), 'Robin');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('Step 2 of 6')).toBeOnTheScreen();

  expect(await pressBack()).toBe(true);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Robin');
  expect(await pressBack()).toBe(false);
});
