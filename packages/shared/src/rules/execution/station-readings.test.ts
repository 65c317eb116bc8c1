import { expect, test } from 'vitest';

import {
  findInactiveReading,
  findNumberInUse,
  formatStationProgress,
  getNextStationNumber,
  groupOrderEquipment,
  parseReading,
} from './station-readings';

const baitStation = {
  readingKind: 'options',
  readingOptions: [
    { label: 'Consumo parcial', activityLevel: 1 },
    { label: 'Intacta', activityLevel: 0 },
    { label: 'Substituída', activityLevel: null },
  ],
};
const glueTrap = { readingKind: 'count', readingOptions: [] };
const tank = { readingKind: 'text', readingOptions: baitStation.readingOptions };

const { stationEntries, otherInstalls } = groupOrderEquipment(
  {
    clientSiteId: null,
    equipmentInstalls: [
      { id: 'duplicate', stationId: 'ten' },
      { id: 'reading', stationId: 'ten' },
      { id: 'retired', stationId: 'retired' },
      { id: 'tank', stationId: null },
    ],
  },
  [
    { id: 'ten', number: 10, clientSiteId: null },
    { id: 'two', number: 2, clientSiteId: null },
    { id: 'branch', number: 30, clientSiteId: 'branch' },
  ],
  { getRow: () => baitStation },
);

test("groupOrderEquipment lists the address's stations by number and hides no row", () => {
  expect(stationEntries.map(({ station, reading }) => [station.number, reading?.id])).toEqual([
    [2, undefined],
    [10, 'reading'],
  ]);
  expect(otherInstalls.map(({ id }) => id)).toEqual(['duplicate', 'retired', 'tank']);
  expect(formatStationProgress(stationEntries)).toBe('1/2');
});

test('new station numbers follow the highest and cannot overlap existing ones', () => {
  expect(getNextStationNumber([])).toBe(1);
  expect(getNextStationNumber(stationEntries)).toBe(11);
  expect(findNumberInUse(stationEntries, 3, 7)).toBeUndefined();
  expect(findNumberInUse(stationEntries, 3, 8)).toBe(10);
});

test('findInactiveReading follows the reading kind', () => {
  expect(findInactiveReading(baitStation)).toEqual({ value: 'Intacta', activity: 0 });
  expect(findInactiveReading(glueTrap)).toEqual({ value: '0', activity: 0 });
  expect(findInactiveReading(tank)).toBeUndefined();
});

test.each([
  [' consumo PARCIAL ', baitStation, 'Consumo parcial', 1],
  ['substituida', baitStation, 'Substituída', null],
  ['consumo 30%', baitStation, 'consumo 30%', null],
  ['03', glueTrap, '3', 3],
  ['1000', tank, '1000', null],
])('parseReading reads "%s"', (text, equipmentType, value, activity) => {
  expect(parseReading(text, equipmentType)).toEqual({ value, activity });
});
