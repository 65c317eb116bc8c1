import { expect, test } from 'vitest';

import { getSubscriberAddress } from './rate-limit';

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2'],
  ['2001:0DB8:1:2::1', '2001:db8:1:2'],
  ['2001:db8::2:0:0:0:1', '2001:db8:0:2'],
  ['::1', '0:0:0:0'],
])('counts %s as %s', (ipAddress, expectedAddress) => {
  expect(getSubscriberAddress(ipAddress)).toBe(expectedAddress);
});
