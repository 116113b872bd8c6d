import { endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { canPersistResponse } from './persistencePolicy';

test('no endpoint that lists members is persisted', () => {
  const memberListNames = Object.keys(endpoints).filter(name => {
    const itemShape = endpoints[name].response?.shape?.items?.element.shape;
    return itemShape?.displayName || itemShape?.member;
  });

  expect(memberListNames).toEqual(expect.arrayContaining(['listVisitors', 'getLeaderboard']));
  expect(memberListNames.filter(name => canPersistResponse(endpoints[name], {}))).toEqual([]);
});

test('a list is persisted unless its input has search text', () => {
  expect(canPersistResponse(endpoints.listGroups, {})).toBe(true);
  expect(canPersistResponse(endpoints.listGroups, { query: 'hiv' })).toBe(false);
});
