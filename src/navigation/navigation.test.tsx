import { act, screen, userEvent } from '@testing-library/react-native';
import { callEndpoint } from '@/api/client';
import { FeedbackScreen } from '@/screens/settings/FeedbackScreen';
import { renderStack } from '../../dev/testing/renderWithProviders';
import { navigationRef, openRoute } from './navigationRef';

jest.mock('@/api/client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

const EmptyScreen = () => null;

const getOpenRoutes = () =>
  navigationRef.getRootState().routes.map(({ name, params }) => params?.postId ?? name);

beforeEach(() => {
  renderStack({ Tabs: EmptyScreen, PostDetail: EmptyScreen, Feedback: FeedbackScreen });
});

/** Returns the function that delivers the response. */
async function submitFeedback() {
  let resolveRequest;
  callEndpoint.mockReturnValue(new Promise(resolve => (resolveRequest = resolve)));
  await act(async () => openRoute('Feedback'));
  await userEvent.paste(screen.getByLabelText('Your message'), 'Thank you');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
  return () => act(async () => resolveRequest({}));
}

test('a saved form closes itself, not the screen that has opened above it', async () => {
  const deliverResponse = await submitFeedback();
  await act(async () => openRoute('PostDetail', { postId: 'first' }));

  await deliverResponse();

  expect(getOpenRoutes()).toEqual(['Tabs', 'first']);
});

test('the response to a form that was closed during the request closes no screen', async () => {
  await act(async () => openRoute('PostDetail', { postId: 'first' }));
  const deliverResponse = await submitFeedback();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await deliverResponse();

  expect(getOpenRoutes()).toEqual(['Tabs', 'first']);
});

test('openRoute pushes a screen for another record, and reuses it for the same record', async () => {
  for (const postId of ['first', 'second', 'second']) {
    await act(async () => openRoute('PostDetail', { postId }));
  }

  expect(getOpenRoutes()).toEqual(['Tabs', 'first', 'second']);
});
