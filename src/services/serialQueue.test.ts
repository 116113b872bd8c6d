import { expect, it } from 'vitest';
import { createSerialQueue } from './serialQueue';

it('starts a task only after the previous one has settled, also with a rejection', async () => {
  const enqueueTask = createSerialQueue();
  const events = [];
  const firstResult = enqueueTask(async () => {
    await new Promise(setImmediate);
    events.push('first');
    throw new Error('task failed');
  });
  const secondResult = enqueueTask(async () => [...events, 'second']);
  await expect(firstResult).rejects.toThrow('task failed');
  expect(await secondResult).toEqual(['first', 'second']);
});
