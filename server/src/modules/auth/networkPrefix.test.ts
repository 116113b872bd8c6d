import { expect, test } from 'vitest';
import { getNetworkPrefix } from './networkPrefix';

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:a:b:c:d', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['', '192.0.2.1', false],
])('"%s" and "%s" share a rate limit: %s', (firstAddress, secondAddress, expected) => {
  expect(getNetworkPrefix(firstAddress) === getNetworkPrefix(secondAddress)).toBe(expected);
});
