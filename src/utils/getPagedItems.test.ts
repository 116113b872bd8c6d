import { expect, test } from 'vitest';
import { getPagedItems } from './getPagedItems';

test('returns an item that occurs in two pages once, at its first index', () => {
  const pages = [{ items: ['a', 'b'] }, { items: ['c', 'a'] }];

  expect(getPagedItems({ pages }, String)).toEqual(['a', 'b', 'c']);
});
