import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { useAppLock } from '@/stores/appLock';
import { useSession } from '@/stores/session';
import { AppLockGate } from './AppLockGate';

jest.mock('./LockScreen', () => ({ LockScreen: () => null }));

test('hides its children while locked, without removing their native views on iOS', () => {
  useSession.setState({ token: 'token' });
  render(
    <AppLockGate>
      <Text>private</Text>
    </AppLockGate>,
  );
  const content = screen.getByText('private');

  act(() => useAppLock.setState({ isLocked: true }));
  expect(screen.queryByText('private')).toBeNull();
  expect(screen.root).toHaveStyle(
    Platform.OS === 'ios'
      ? { display: undefined, opacity: 0, pointerEvents: 'none' }
      : { display: 'none' },
  );

  act(() => useAppLock.setState({ isLocked: false }));
  expect(content).toBeVisible();
});
