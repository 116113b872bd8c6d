import { searchQuerySchema } from '@carnation/contract';
import { act, renderHook } from '@testing-library/react-native';
import { useSearchQuery } from './useSearchQuery';

jest.useFakeTimers();

test.each(['a', '👍🏽', 'ß'])('truncates 150 repetitions of %s to a valid query', character => {
  const { result } = renderHook(useSearchQuery, { initialProps: character.repeat(150) });

  expect(searchQuerySchema.safeParse(result.current).data).toBeTruthy();
});

test('debounces a changed text and clears at once', () => {
  const { result, rerender } = renderHook(useSearchQuery, { initialProps: 'Jo' });

  rerender(' José ');
  expect(result.current).toBe('jo');
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current).toBe('jose');
  rerender('');
  expect(result.current).toBe('');
});
