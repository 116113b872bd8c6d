import { expect, it, vi } from 'vitest';
import { memoizeAsync } from './memoizeAsync';

it('memoizeAsync retries after a rejection and shares the first resolved value', async () => {
  const load = vi.fn().mockRejectedValueOnce(new Error('load failed')).mockResolvedValue('model');
  const getValue = memoizeAsync(load);
  await expect(getValue()).rejects.toThrow('load failed');
  expect(await Promise.all([getValue(), getValue()])).toEqual(['model', 'model']);
  expect(load).toHaveBeenCalledTimes(2);
});
