import { removeAccents } from '../../formats/search-text';
import type { EquipmentType } from '../../schemas/catalog';
import type { MonitoringStation } from '../../schemas/monitoring-station';
import type { EquipmentInstall } from '../../schemas/order-children';
import type { ServiceOrder } from '../../schemas/service-order';
import type { RowLookup } from '../row-set';

export type ReadingValue = Pick<EquipmentInstall, 'value' | 'activity'>;

export interface StationEntry {
  station: MonitoringStation;
  equipmentType: EquipmentType;
  reading: EquipmentInstall | undefined;
}

export interface OrderEquipment {
  /** The stations at the order's address, by number. */
  stationEntries: StationEntry[];
  /** Rows that no listed station accounts for, such as the reading of a retired station. */
  otherInstalls: EquipmentInstall[];
}

/** `clientStations` are the live stations of the order's client, at any address. */
export function groupOrderEquipment(
  { clientSiteId, equipmentInstalls }: Pick<ServiceOrder, 'clientSiteId' | 'equipmentInstalls'>,
  clientStations: readonly MonitoringStation[],
  rows: RowLookup,
): OrderEquipment {
  const readingsByStationId = new Map(equipmentInstalls.map((row) => [row.stationId, row]));
  const stationEntries = clientStations
    .filter((station) => station.clientSiteId === clientSiteId)
    .sort((first, second) => first.number - second.number)
    .flatMap((station) => {
      const equipmentType = rows.getRow('equipmentTypes', station.equipmentTypeId);
      const reading = readingsByStationId.get(station.id);
      return equipmentType ? [{ station, equipmentType, reading }] : [];
    });
  const listedReadings = new Set(stationEntries.map((entry) => entry.reading));
  return {
    stationEntries,
    otherInstalls: equipmentInstalls.filter((row) => !listedReadings.has(row)),
  };
}

/** Rows without a station come first, in their recorded order. */
export function sortByStationNumber(installs: readonly EquipmentInstall[]): EquipmentInstall[] {
  return [...installs].sort(
    (first, second) => (first.stationNumber ?? 0) - (second.stationNumber ?? 0),
  );
}

export function listUnreadStations(entries: readonly StationEntry[]): StationEntry[] {
  return entries.filter((entry) => !entry.reading);
}

/** Read stations over all stations, as in "42/60". */
export function formatStationProgress(entries: readonly StationEntry[]): string {
  return `${entries.length - listUnreadStations(entries).length}/${entries.length}`;
}

export function createCountReading(count: number): ReadingValue {
  return { value: String(count), activity: count };
}

export function listOptionReadings({ readingKind, readingOptions }: EquipmentType): ReadingValue[] {
  return readingKind === 'options'
    ? readingOptions.map(({ label, activityLevel }) => ({ value: label, activity: activityLevel }))
    : [];
}

/** The reading that means no pest activity, if `equipmentType` has one. */
export function findInactiveReading(equipmentType: EquipmentType): ReadingValue | undefined {
  return equipmentType.readingKind === 'count'
    ? createCountReading(0)
    : listOptionReadings(equipmentType).find((reading) => reading.activity === 0);
}

function normalizeLabel(text: string): string {
  return removeAccents(text).toLowerCase();
}

/** Typed text that names an option or a count gives the same reading as the tap would. */
export function parseReading(text: string, equipmentType: EquipmentType): ReadingValue {
  const value = text.trim();
  if (equipmentType.readingKind === 'count' && /^\d{1,5}$/.test(value)) {
    return createCountReading(Number(value));
  }
  const option = listOptionReadings(equipmentType).find(
    (reading) => normalizeLabel(reading.value) === normalizeLabel(value),
  );
  return option ?? { value, activity: null };
}

export function getNextStationNumber(entries: readonly StationEntry[]): number {
  return Math.max(0, ...entries.map((entry) => entry.station.number)) + 1;
}

/** The lowest of `stationCount` consecutive numbers from `firstNumber` that is already in use. */
export function findNumberInUse(
  entries: readonly StationEntry[],
  firstNumber: number,
  stationCount: number,
): number | undefined {
  return entries
    .map((entry) => entry.station.number)
    .find((number) => number >= firstNumber && number < firstNumber + stationCount);
}
