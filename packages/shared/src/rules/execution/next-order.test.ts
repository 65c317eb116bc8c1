import { expect, test } from 'vitest';

import { findNextOrder } from './next-order';

const TODAY = '2027-01-07';
const scheduled = { status: 'scheduled', scheduledDate: TODAY, needsRescheduling: false };

test('skips overdue, attempted, completed and future orders', () => {
  const skippedOrders = [
    { ...scheduled, scheduledDate: '2027-01-06' },
    { ...scheduled, needsRescheduling: true },
    { ...scheduled, status: 'completed' },
    { ...scheduled, scheduledDate: '2027-01-08' },
  ];
  expect(findNextOrder(skippedOrders, TODAY)).toBeUndefined();
  expect(findNextOrder([...skippedOrders, scheduled], TODAY)).toBe(scheduled);
});

test('prefers an order in progress to an earlier scheduled one', () => {
  const inProgress = { ...scheduled, status: 'in_progress' };
  expect(findNextOrder([scheduled, inProgress], TODAY)).toBe(inProgress);
});
