import { expect, test } from 'vitest';

import { findDoubleBooking } from './double-booking';

const booking = {
  id: 'order-1',
  technicianId: 'carlos',
  assistantIds: ['marina'],
  scheduledDate: '2027-03-10',
  scheduledTime: '09:00',
};
const simultaneousOrder = { ...booking, id: 'order-2', assistantIds: [], status: 'scheduled' };

test.each([
  ['is responsible for both orders', {}, 'carlos'],
  ['assists on the other order', { technicianId: 'rafael', assistantIds: ['carlos'] }, 'carlos'],
  ['assists here and is responsible there', { technicianId: 'marina' }, 'marina'],
  ['has started the other order', { status: 'in_progress' }, 'carlos'],
])('reports a member who %s', (_title, overrides, memberId) => {
  const otherOrder = { ...simultaneousOrder, ...overrides };
  expect(findDoubleBooking(booking, [otherOrder])).toEqual({ memberId, otherOrder });
});

test.each([
  { id: booking.id },
  { technicianId: 'rafael' },
  { scheduledDate: '2027-03-11' },
  { scheduledTime: '09:30' },
  { status: 'cancelled' },
  { status: 'completed' },
])('ignores an order with %o', (overrides) => {
  expect(findDoubleBooking(booking, [{ ...simultaneousOrder, ...overrides }])).toBeUndefined();
});
