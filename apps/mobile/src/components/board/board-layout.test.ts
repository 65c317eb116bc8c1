import { expect, test } from 'vitest';

import { buildBoardLayout } from './board-layout';

const YESTERDAY = '2027-03-09';
const TODAY = '2027-03-10';

function buildGroup(technicianId, orders) {
  const defaults = { technicianId, assistantIds: [], status: 'scheduled', scheduledDate: TODAY };
  return { technicianId, summaries: orders.map((order) => ({ ...defaults, ...order })) };
}

test('puts each order in the cell of its technician and date, flagged with its problem', () => {
  const groups = [
    buildGroup('carlos', [
      { id: '1', scheduledTime: '08:00', scheduledDate: YESTERDAY },
      { id: '2', scheduledTime: '08:00', assistantIds: ['rafael'] },
      { id: '3', scheduledTime: '08:00', status: 'cancelled' },
    ]),
    buildGroup('rafael', [
      { id: '4', scheduledTime: '08:00' },
      { id: '5', scheduledTime: '10:00', needsRescheduling: true },
    ]),
  ];

  const { columns, rows } = buildBoardLayout(groups, [YESTERDAY, TODAY], TODAY);

  expect(columns.map(({ summaries }) => summaries.length)).toEqual([1, 4]);
  expect(
    rows.map(({ cells }) =>
      cells.map(({ entries }) => entries.map(({ summary, flag }) => `${summary.id} ${flag}`)),
    ),
  ).toEqual([
    [['1 overdue'], ['2 doubleBooked', '3 undefined']],
    [[], ['4 doubleBooked', '5 notPerformed']],
  ]);
});
