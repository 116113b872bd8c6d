import { expect, test } from 'vitest';
import { findInsertedKeys } from './findInsertedKeys';

test.each([
  ['the first page', '', 'abc', ''],
  ['a next page', 'ab', 'abcd', ''],
  ['a replaced list', 'ab', 'cd', ''],
  ['a reordered list', 'abc', 'cab', ''],
  ['a prepended item', 'ab', 'xab', 'x'],
  ['insertions together with a removal and a next page', 'abc', 'xaycz', 'xy'],
])('finds the inserted keys of %s', (_description, previousKeys, keys, expectedKeys) => {
  expect(findInsertedKeys([...previousKeys], [...keys])).toEqual([...expectedKeys]);
});
