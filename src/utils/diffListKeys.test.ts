import { expect, test } from 'vitest';
import { diffListKeys } from './diffListKeys';

test.each([
  ['the first page', '', 'abc', '', '', false],
  ['a next page', 'ab', 'abcd', '', '', false],
  ['a replaced list', 'ab', 'cd', '', '', false],
  ['a reordered list', 'abc', 'cab', '', '', true],
  ['a prepended item', 'ab', 'xab', 'x', '', true],
  ['a removed item', 'abc', 'ac', '', 'b', true],
  ['the removal of the only item', 'a', '', '', 'a', false],
  ['a filter that removes 4 items', 'abcdef', 'af', '', '', false],
  ['insertions together with a removal and a next page', 'abc', 'xaycz', 'xy', 'b', true],
])('describes %s', (_description, previousKeys, keys, insertedKeys, removedKeys, hasMovedItems) => {
  expect(diffListKeys([...previousKeys], [...keys])).toEqual({
    insertedKeys: [...insertedKeys],
    removedKeys: [...removedKeys],
    hasMovedItems,
  });
});
