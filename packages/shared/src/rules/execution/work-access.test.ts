import { expect, test } from 'vitest';

import { canRecordWork } from './work-access';

test.each([
  ['technician', [], false],
  ['technician', ['startedAt'], true],
  ['admin', ['startedAt'], true],
  ['technician', ['startedAt', 'finishedAt'], false],
  ['technician', ['cancelledAt'], false],
  ['technician', ['startedAt', 'cancelledAt'], true],
  ['technician', ['startedAt', 'deletedAt'], true],
  ['attendant', ['startedAt', 'cancelledAt'], false],
  ['attendant', ['startedAt', 'deletedAt'], false],
] as const)('canRecordWork for role %s with timestamps %j is %s', (role, fields, expected) => {
  const order = Object.fromEntries(fields.map((field) => [field, '2027-01-07T12:00:00.000Z']));
  expect(canRecordWork({ role }, order)).toBe(expected);
});
