import type { EquipmentInstall } from '../schemas/order-children';
import type { CompletedOrder } from '../schemas/service-order';
import { applyCorrections } from './corrections';
import { getExecutionDate } from './warranty';

export const TREND_VISIT_COUNT = 12;
/** Captures at one station from which activity counts as high. */
export const HIGH_CAPTURE_COUNT = 5;
const HIGH_OPTION_LEVEL = 2;

export const ACTIVITY_LEVELS = ['none', 'low', 'high', 'unknown'] as const;
type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export interface TrendReading {
  level: ActivityLevel;
  /** Null unless the station is read by count. */
  captureCount: number | null;
}

export interface TrendStation {
  id: string;
  /** Names the station as it was last seen. */
  latestInstall: EquipmentInstall;
  /** One per visit. */
  readings: TrendReading[];
}

export interface TrendVisit {
  order: CompletedOrder;
  date: string;
  inspectedCount: number;
  activeCount: number;
  highCount: number;
}

export interface ActivityTrend {
  /** Oldest first. */
  visits: TrendVisit[];
  firstVisit: TrendVisit;
  lastVisit: TrendVisit;
  /** The scale of the chart; at least 1. */
  maxActiveCount: number;
  stations: TrendStation[];
}

const SYMBOLS_BY_LEVEL: Record<ActivityLevel, string> = {
  none: '',
  low: '+',
  high: '++',
  unknown: '–',
};

/** The text of a heat map cell, so that its level does not depend on color alone. */
export function getReadingSymbol({ level, captureCount }: TrendReading): string {
  return captureCount?.toString() ?? SYMBOLS_BY_LEVEL[level];
}

function classifyReading(install: EquipmentInstall | undefined): TrendReading {
  if (!install || install.activity === null) return { level: 'unknown', captureCount: null };
  const { activity, value } = install;
  const captureCount = value === String(activity) ? activity : null;
  if (activity === 0) return { level: 'none', captureCount };
  const highThreshold = captureCount === null ? HIGH_OPTION_LEVEL : HIGH_CAPTURE_COUNT;
  return { level: activity >= highThreshold ? 'high' : 'low', captureCount };
}

function indexStationInstalls(order: CompletedOrder): Map<string, EquipmentInstall> {
  return new Map(
    order.equipmentInstalls.flatMap((install) =>
      install.stationId ? [[install.stationId, install]] : [],
    ),
  );
}

function summarizeVisit(order: CompletedOrder): TrendVisit {
  const levels = Array.from(
    indexStationInstalls(order).values(),
    (install) => classifyReading(install).level,
  );
  const countStations = (...countedLevels: ActivityLevel[]): number =>
    levels.filter((level) => countedLevels.includes(level)).length;
  return {
    order,
    date: getExecutionDate(order),
    inspectedCount: countStations('none', 'low', 'high'),
    activeCount: countStations('low', 'high'),
    highCount: countStations('high'),
  };
}

function listStations(visits: TrendVisit[]): TrendStation[] {
  const installsByVisit = visits.map(({ order }) => indexStationInstalls(order));
  const latestInstalls = new Map(installsByVisit.flatMap((installs) => [...installs]));
  return Array.from(latestInstalls, ([id, latestInstall]) => ({
    id,
    latestInstall,
    readings: installsByVisit.map((installs) => classifyReading(installs.get(id))),
  })).sort(
    (left, right) =>
      (left.latestInstall.stationNumber ?? 0) - (right.latestInstall.stationNumber ?? 0),
  );
}

/** Covers the last TREND_VISIT_COUNT of `orders` that have station readings; null without any. */
export function buildActivityTrend(orders: CompletedOrder[]): ActivityTrend | null {
  const visits = orders
    .filter((order) => order.equipmentInstalls.some((install) => install.stationId))
    .map((order) => applyCorrections(order))
    .sort((left, right) => left.finishedAt.localeCompare(right.finishedAt))
    .slice(-TREND_VISIT_COUNT)
    .map(summarizeVisit);
  const firstVisit = visits[0];
  const lastVisit = visits.at(-1);
  if (!firstVisit || !lastVisit) return null;
  const maxActiveCount = Math.max(1, ...visits.map((visit) => visit.activeCount));
  return { visits, firstVisit, lastVisit, maxActiveCount, stations: listStations(visits) };
}

const SCORES_BY_LEVEL: Record<ActivityLevel, number> = { none: 0, low: 1, high: 2, unknown: 0 };

/** The `limit` stations with the most activity over all visits, in their original order. */
export function selectMostActiveStations(stations: TrendStation[], limit: number): TrendStation[] {
  const getScore = ({ readings }: TrendStation): number =>
    readings.reduce((score, { level }) => score + SCORES_BY_LEVEL[level], 0);
  const rankedStations = [...stations].sort((left, right) => getScore(right) - getScore(left));
  const selectedStations = new Set(rankedStations.slice(0, limit));
  return stations.filter((station) => selectedStations.has(station));
}
