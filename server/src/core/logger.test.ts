import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('the logger writes the type and frames of an error and never its message', () => {
  const lines = [];
  const error = new TypeError('params:\n    at sam@example.com', {
    cause: new Error('sam@example.com'),
  });
  createLogger('info', { write: line => lines.push(line) }).error({ error }, 'request failed');

  expect(lines.join()).not.toContain('sam@');
  expect(JSON.parse(lines[0]).error).toMatchObject({
    type: 'TypeError',
    frames: expect.arrayContaining([expect.stringContaining('logger.test')]),
  });
});
