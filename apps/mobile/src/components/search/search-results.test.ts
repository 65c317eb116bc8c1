import { expect, test } from 'vitest';

import { rankResults } from './search-results';

test('ranks the exact number, clients, the next visit, the history and later visits', () => {
  const summaries = [
    { id: 'exact', number: 12, scheduledDate: '2026-01-05' },
    { id: 'last', number: 123, scheduledDate: '2027-03-31' },
    { id: 'later', number: 122, scheduledDate: '2027-03-24' },
    { id: 'next', number: 121, scheduledDate: '2027-03-17' },
    { id: 'today', number: 120, scheduledDate: '2027-03-10' },
  ];

  const results = rankResults([{ id: 'client' }], summaries, { query: '12', today: '2027-03-10' });

  expect(results.map(({ id }) => id)).toEqual([
    'exact',
    'client',
    'next',
    'today',
    'later',
    'last',
  ]);
});
