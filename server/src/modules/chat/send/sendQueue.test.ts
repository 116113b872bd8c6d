import { setImmediate as waitForImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSendQueue } from './sendQueue';

const requestsArbitrary = fc.array(
  fc.record({
    senderId: fc.nat(7).map(index => `sender ${index}`),
    conversationId: fc.nat(7).map(index => `conversation ${index}`),
    startsNewTurn: fc.boolean(),
    commitTurnCount: fc.nat(6),
    isLocked: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);

/** With `hasLocks`, a locked request defers its conversation's part of the batch once. */
async function runQueue(requests, hasLocks) {
  const deliveredRequests = [];
  const lockedRequests = new Set(requests.filter(request => hasLocks && request.isLocked));
  const queue = createSendQueue({
    async commit(batch) {
      for (let turnIndex = 0; turnIndex < batch[0].commitTurnCount; turnIndex += 1) {
        await waitForImmediate();
      }
      const lockedIds = batch
        .filter(request => lockedRequests.delete(request))
        .map(request => request.conversationId);
      return batch.map(request => ({
        type: lockedIds.includes(request.conversationId) ? 'deferred' : 'created',
        request,
      }));
    },
    deliver: ({ request }) => deliveredRequests.push(request),
  });
  for (const request of requests) {
    if (request.startsNewTurn) {
      await waitForImmediate();
    }
    queue.add(request);
  }
  await queue.drain();
  return deliveredRequests;
}

test.each([
  ['senderId', false],
  ['conversationId', false],
  ['conversationId', true],
])('concurrent batches keep the order of each %s (locks: %s)', (key, hasLocks) =>
  fc.assert(
    fc.asyncProperty(requestsArbitrary, async samples => {
      const requests = samples.map((sample, index) => ({ ...sample, index }));
      const sortByKey = list =>
        list.toSorted((first, second) => first[key].localeCompare(second[key]));

      expect(sortByKey(await runQueue(requests, hasLocks))).toEqual(sortByKey(requests));
    }),
    { numRuns: 20 },
  ),
);

test('a slow batch does not delay another conversation', async () => {
  const slowRequest = { senderId: 'a', conversationId: 'b', commitTurnCount: 20 };
  const quickRequest = {
    senderId: 'c',
    conversationId: 'd',
    commitTurnCount: 0,
    startsNewTurn: true,
  };

  expect(await runQueue([slowRequest, quickRequest], false)).toEqual([quickRequest, slowRequest]);
});
