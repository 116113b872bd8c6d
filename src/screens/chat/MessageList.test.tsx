import { act, render, screen } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { MessageList } from './MessageList';
import { MessageStatus } from './MessageStatus';

jest.mock('@/api/me', () => ({ useMe: () => ({ id: 'viewer' }) }));
jest.mock('@/components/PhotoViewer', () => ({ PhotoViewer: () => null }));
jest.mock('./MessageMenu', () => ({ MessageMenu: () => null }));
// Each render of a row calls this component once.
jest.mock('./MessageStatus', () => ({ MessageStatus: jest.fn(() => null) }));
jest.useFakeTimers();

const createMessage = id => ({
  id,
  text: id,
  senderId: 'partner',
  state: 'sent',
  sentAt: '2027-01-01T12:00:00Z',
});

function ConnectedMessageList({ store }) {
  const thread = useStore(store, state => state.thread);
  return (
    <MessageList
      client={{ store, loadOlderMessages: async () => {} }}
      conversation={{ id: 'conversation' }}
      thread={thread}
    />
  );
}

test('an incoming message renders only its own row', async () => {
  const messages = ['first', 'second', 'third'].map(createMessage);
  const store = createStore(() => ({ outbox: [], thread: { messages } }));
  render(<ConnectedMessageList store={store} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getAllByText(/^(first|second|third)$/)).toHaveLength(3);
  MessageStatus.mockClear();

  act(() => store.setState({ thread: { messages: [...messages, createMessage('incoming')] } }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(MessageStatus.mock.calls.map(([props]) => props.item.id)).toEqual(['incoming']);
});

test('an older message of the same day takes over the day separator', async () => {
  const messages = [createMessage('newer')];
  const store = createStore(() => ({ outbox: [], thread: { messages } }));
  render(<ConnectedMessageList store={store} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  act(() => store.setState({ thread: { messages: [createMessage('older'), ...messages] } }));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getAllByText(/^(older|newer)$/)).toHaveLength(2);
  expect(screen.getAllByRole('heading')).toHaveLength(1);
});
