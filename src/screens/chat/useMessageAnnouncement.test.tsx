import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { BehindLockContext } from '@/hooks/useIsBehindLock';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import '@/i18n';
import { useMessageAnnouncement } from './useMessageAnnouncement';

let mockIsFocused;
jest.mock('@/hooks/useSocketEvent', () => ({ useSocketEvent: jest.fn() }));
jest.mock('@/navigation/useAppNavigation', () => ({
  useAppNavigation: () => ({ isFocused: () => mockIsFocused }),
}));

test.each([
  [{}, [['Sam, Hello']]],
  [{ text: '' }, [['Sam, Photo']]],
  [{ senderId: 'other' }, []],
  [{ isFocused: false }, []],
  [{ isLocked: true }, []],
  [{ appState: 'background' }, []],
])('with %j, message.new announces %j', (overrides, expectedCalls) => {
  const { isFocused = true, isLocked = false, appState = 'active', ...message } = overrides;
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  mockIsFocused = isFocused;
  AppState.currentState = appState;
  renderHook(() => useMessageAnnouncement({ partner: { id: 'sam', displayName: 'Sam' } }), {
    wrapper: ({ children }) => <BehindLockContext value={isLocked}>{children}</BehindLockContext>,
  });
  const [, receiveMessage] = useSocketEvent.mock.lastCall;

  receiveMessage({ senderId: 'sam', text: 'Hello', ...message });

  expect(announce.mock.calls).toEqual(expectedCalls);
});
