import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';
import { ORDER_STATUSES, type OrderStatus } from '@suindara/shared/schemas/service-order';

import { getIndexGroup, parseIndexShardId } from '../../storage/order-index';
import type { OrderSummary } from '../../storage/order-summary';
import type { Shard } from '../../storage/shards';
import { type ClientsById, getOrderSearchText, getShardSearchText } from './order-search-text';
import type { WorkingSet } from './working-set';

export interface OrderQuery {
  /** Inclusive bounds of `scheduledDate`. */
  fromDate?: string;
  toDate?: string;
  clientId?: string;
  technicianId?: string;
  statuses?: readonly OrderStatus[];
  /** Words of the number, client name or address. The order with exactly that number comes first. */
  search?: string;
  limit?: number;
  /** Sorts by descending date and time. It defaults to true when `limit` is set. */
  newestFirst?: boolean;
}

export interface OrderQueryResult {
  summaries: OrderSummary[];
  /** The next shards to load. While there are any, `summaries` is only the start of the result. */
  missingShardIds: string[];
}

type OrderSource = Pick<WorkingSet, 'indexShardIds' | 'indexShards' | 'localSummaries'>;

/** A query with a limit often ends within the first shards, so it loads them a part at a time. */
const SHARDS_PER_LIMITED_LOAD = 200;

interface OrderFilter {
  isMatch: (summary: OrderSummary) => boolean;
  mayHoldMatch: (shard: Shard<OrderSummary>) => boolean;
}

function createFilter(
  { clientId, technicianId, statuses, search }: OrderQuery,
  clients: ClientsById,
): OrderFilter {
  const matchesSearch = search ? createSearchMatcher(search) : null;
  return {
    isMatch: (summary) =>
      !summary.deletedAt &&
      (!clientId || summary.clientId === clientId) &&
      (!technicianId || summary.technicianId === technicianId) &&
      (!statuses || statuses.includes(summary.status)) &&
      (!matchesSearch || matchesSearch(getOrderSearchText(summary, clients))),
    mayHoldMatch: (shard) => !matchesSearch || matchesSearch(getShardSearchText(shard, clients)),
  };
}

function compareWithinDay(left: OrderSummary, right: OrderSummary): number {
  if (left.scheduledTime !== right.scheduledTime) {
    return left.scheduledTime < right.scheduledTime ? -1 : 1;
  }
  return (left.number ?? Infinity) - (right.number ?? Infinity) || (left.id < right.id ? -1 : 1);
}

interface Day {
  date: string;
  shardIds: string[];
}

/** `groupList` is a string, so that the queries of the same groups share one result. */
const listIndexDays = weakMapMemoize((shardIds: ReadonlySet<string>, groupList: string) => {
  const daysByDate = new Map<string, Day>();
  for (const shardId of [...shardIds].sort()) {
    const { date, group } = parseIndexShardId(shardId);
    if (!groupList.includes(group)) continue;
    const day = daysByDate.get(date) ?? { date, shardIds: [] };
    day.shardIds.push(shardId);
    daysByDate.set(date, day);
  }
  return { days: [...daysByDate.values()], daysByDate };
});

const groupSummariesByDate = lruMemoize((summaries: ReadonlyMap<string, OrderSummary>) => {
  const groups = new Map<string, OrderSummary[]>();
  for (const summary of summaries.values()) {
    groups.set(summary.scheduledDate, [...(groups.get(summary.scheduledDate) ?? []), summary]);
  }
  return groups;
});

/** The days that can hold a match of the query's dates and statuses, in ascending order. */
function listDays(source: OrderSource, query: OrderQuery): Day[] {
  const { fromDate, toDate, statuses = ORDER_STATUSES } = query;
  const groups = new Set(statuses.map((status) => getIndexGroup({ status, deletedAt: null })));
  const isInRange = ({ date }: Day): boolean =>
    (!fromDate || date >= fromDate) && (!toDate || date <= toDate);
  const { days, daysByDate } = listIndexDays(source.indexShardIds, [...groups].join());
  const indexDays = days.filter(isInRange);
  const localDays = [...groupSummariesByDate(source.localSummaries).keys()]
    .map((date) => ({ date, shardIds: [] }))
    .filter((day) => isInRange(day) && !daysByDate.has(day.date));
  return localDays.length === 0
    ? indexDays
    : [...indexDays, ...localDays].sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** Answers `query` from the loaded shards, a day at a time. `clients` serves `query.search`. */
export function runOrderQuery(
  source: OrderSource,
  query: OrderQuery,
  clients?: ClientsById,
): OrderQueryResult {
  const { limit = Infinity, newestFirst = limit < Infinity } = query;
  const { isMatch, mayHoldMatch } = createFilter(query, clients);
  const days = listDays(source, query);
  const localSummariesByDate = groupSummariesByDate(source.localSummaries);
  const summaries: OrderSummary[] = [];
  const missingShardIds: string[] = [];
  let searchedNumber = Number(normalizeSearchText(query.search ?? '')) || undefined;

  for (const { date, shardIds } of newestFirst ? days.reverse() : days) {
    const isFull = summaries.length >= limit;
    if (isFull && !searchedNumber) break;
    if (limit < Infinity && missingShardIds.length >= SHARDS_PER_LIMITED_LOAD) break;

    const matches = localSummariesByDate.get(date)?.filter(isMatch) ?? [];
    for (const shardId of shardIds) {
      const shard = source.indexShards.get(shardId);
      if (shard === undefined) missingShardIds.push(shardId);
      if (!shard || missingShardIds.length > 0 || !mayHoldMatch(shard)) continue;
      for (const { row } of shard) {
        if (isFull && row.number !== searchedNumber) continue;
        if (isMatch(row) && !source.localSummaries.has(row.id)) matches.push(row);
      }
    }
    if (matches.length === 0 || missingShardIds.length > 0) continue;

    matches.sort(compareWithinDay);
    for (const summary of newestFirst ? matches.reverse() : matches) {
      if (summary.number === searchedNumber) {
        summaries.unshift(summary);
        searchedNumber = undefined;
      } else summaries.push(summary);
    }
  }
  return { summaries: summaries.slice(0, limit), missingShardIds };
}
