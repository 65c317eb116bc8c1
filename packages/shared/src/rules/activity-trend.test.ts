import { expect, it } from 'vitest';

import {
  buildCompletedOrder,
  buildCorrection,
  buildEquipmentInstall,
} from '../../test/completed-order';
import { buildActivityTrend, getReadingSymbol, selectMostActiveStations } from './activity-trend';

function buildVisit(
  day: number,
  ...readings: [stationNumber: number, value: string, activity: number | null][]
) {
  return buildCompletedOrder({
    finishedAt: new Date(Date.UTC(2026, 0, day, 15)).toISOString(),
    equipmentInstalls: readings.map(([stationNumber, value, activity]) =>
      buildEquipmentInstall({
        stationId: `station-${stationNumber}`,
        stationNumber,
        value,
        activity,
      }),
    ),
  });
}

it('is null without station readings', () => {
  expect(
    buildActivityTrend([buildCompletedOrder({ equipmentInstalls: [buildEquipmentInstall()] })]),
  ).toBeNull();
});

it('keeps the last 12 visits that have readings, oldest first', () => {
  const visits = Array.from({ length: 14 }, (_, index) =>
    buildVisit(14 - index, [1, 'Intacta', 0]),
  );

  const trend = buildActivityTrend([buildVisit(20), ...visits]);

  expect(trend).toMatchObject({
    firstVisit: { date: '2026-01-03' },
    lastVisit: { date: '2026-01-14' },
  });
});

it('grades options and counts, and leaves unread stations out of the totals', () => {
  const trend = buildActivityTrend([
    buildVisit(1, [10, '4', 4], [2, 'Consumo total', 2], [3, 'Sem acesso', null]),
    buildVisit(2, [10, '5', 5], [2, 'Intacta', 0], [4, 'Consumo parcial', 1]),
  ])!;

  expect(trend.stations.map(({ readings }) => readings.map(getReadingSymbol))).toEqual([
    ['++', ''],
    ['–', '–'],
    ['–', '+'],
    ['4', '5'],
  ]);
  expect(trend.stations[3]!.readings.map(({ level }) => level)).toEqual(['low', 'high']);
  expect(selectMostActiveStations(trend.stations, 2)).toMatchObject([
    { id: 'station-2' },
    { id: 'station-10' },
  ]);
  expect(trend.visits).toMatchObject([
    { inspectedCount: 2, activeCount: 2, highCount: 1 },
    { inspectedCount: 3, activeCount: 2, highCount: 1 },
  ]);
});

it('reads corrected values', () => {
  const visit = buildVisit(1, [1, '9', 9]);
  const equipmentInstalls = [{ id: visit.equipmentInstalls[0]!.id, value: '0', activity: 0 }];

  const trend = buildActivityTrend([
    { ...visit, orderCorrections: [buildCorrection('Erro', { equipmentInstalls })] },
  ]);

  expect(trend?.lastVisit.activeCount).toBe(0);
});
