import { expect, test } from 'vitest';

import { countWorkload, groupByTechnician } from './summary-groups';

const NAMES = { carlos: 'Carlos', alvaro: 'Álvaro', zelia: 'Zélia' };
const rows = { getRow: (_table, id) => ({ name: NAMES[id] }) };
const summaries = [
  { technicianId: 'zelia', status: 'completed' },
  { technicianId: 'carlos', status: 'cancelled' },
  { technicianId: 'zelia', status: 'scheduled' },
];

test('includes idle required members and every assignee, in alphabetical order', () => {
  expect(groupByTechnician(summaries, [{ id: 'carlos' }, { id: 'alvaro' }], rows)).toEqual([
    { technicianId: 'alvaro', name: 'Álvaro', summaries: [] },
    { technicianId: 'carlos', name: 'Carlos', summaries: [summaries[1]] },
    { technicianId: 'zelia', name: 'Zélia', summaries: [summaries[0], summaries[2]] },
  ]);
});

test('excludes cancelled orders from the workload', () => {
  expect(countWorkload(summaries)).toBe(2);
});
