import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareStructure } from './shareStructure';

const createList = (...idPages: string[][]) => ({
  pages: idPages.map(ids => ({ items: ids.map(id => ({ id, author: { name: id } })) })),
  pageParams: idPages.map((_ids, index) => index),
});

test('returns data that equals the response', () => {
  const item = fc.record(
    { id: fc.constantFrom('a', 'b', 'c'), likeCount: fc.nat(1) },
    { requiredKeys: [] },
  );
  const page = fc.record({
    items: fc.array(item, { maxLength: 3 }),
    nextCursor: fc.constantFrom(null, 'next'),
  });
  const list = fc.record({
    pages: fc.array(page, { maxLength: 2 }),
    pageParams: fc.array(fc.nat(1), { maxLength: 2 }),
  });
  const response = fc.oneof(item, page, list, fc.constant(null));
  fc.assert(
    fc.property(response, response, (previousData, data) => {
      expect(shareStructure(previousData, data)).toEqual(data);
    }),
  );
});

test('keeps the identity of an unchanged response', () => {
  const previousData = createList(['a', 'b'], ['c']);
  expect(shareStructure(previousData, createList(['a', 'b'], ['c']))).toBe(previousData);
});

test('keeps the identity of items that move within a page or to the next', () => {
  const previousData = createList(['a', 'b'], ['c']);
  const data = shareStructure(previousData, createList(['new', 'a'], ['b', 'c']));
  const [previousItems, items] = [previousData, data as typeof previousData].map(({ pages }) =>
    pages.flatMap(page => page.items),
  );
  expect(items.filter(item => !previousItems.includes(item)).map(({ id }) => id)).toEqual(['new']);
});

test('keeps the identity of unchanged items when another field changes', () => {
  const previousData = { items: [{ id: 'a' }], serverTime: 1 };
  const data = shareStructure(previousData, { items: [{ id: 'a' }], serverTime: 2 });
  expect((data as typeof previousData).items).toBe(previousData.items);
});
