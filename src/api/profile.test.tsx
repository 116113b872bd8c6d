import { endpoints } from '@carnation/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { renderWithProviders } from '../../dev/testing/renderWithProviders';
import { callEndpoint } from './client';
import { useFeed } from './posts';
import { useDeleteProfilePhoto, useReorderProfilePhotos, useUpdateProfile } from './profile';
import { queryClient } from './queryClient';

jest.mock('./client', () => ({ callEndpoint: jest.fn() }));
jest.useFakeTimers();

afterEach(() => queryClient.clear());

function FeedWithEditor({ useEdit }) {
  const { mutateAsync } = useEdit();
  const post = useFeed().data?.pages[0].items[0];
  return post && <Button label={post.author} onPress={() => mutateAsync({})} />;
}

test.each([useUpdateProfile, useReorderProfilePhotos, useDeleteProfilePhoto])(
  '%p refetches the mounted feed',
  async useEdit => {
    let author = 'Original';
    callEndpoint.mockImplementation(async endpoint => {
      if (endpoint !== endpoints.getFeed) {
        author = 'Edited';
      }
      return { items: [{ author }], nextCursor: null };
    });
    renderWithProviders(<FeedWithEditor useEdit={useEdit} />);

    await userEvent.press(await screen.findByRole('button', { name: 'Original' }));

    expect(await screen.findByRole('button', { name: 'Edited' })).toBeOnTheScreen();
  },
);
