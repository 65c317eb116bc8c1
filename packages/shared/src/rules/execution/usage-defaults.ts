import { normalizeSearchText } from '../../formats/search-text';
import type { PreviousVisit } from '../../schemas/order-snapshots';
import type { ServiceOrder } from '../../schemas/service-order';

const MAX_RECENT_AREAS = 6;

export type ProductUse = PreviousVisit['productApplications'][number];

/** What the forms of an order propose, from the work recorded before. */
export interface UsageDefaults {
  lastUseByProductId: ReadonlyMap<string, ProductUse>;
  /** The areas of the order's own address first, then the most recent. */
  recentAreas: string[];
  /** The pests of the previous visit, then the others in use, most frequent first. */
  likelyPestIds: string[];
}

type RecordedOrder = Pick<ServiceOrder, 'orderPests' | 'productApplications'>;

function indexFirstByKey<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item> {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return itemsByKey;
}

/** `completedOrders` are the technician's latest, in any order. */
export function buildUsageDefaults(
  {
    productApplications,
    previousVisit,
  }: Pick<ServiceOrder, 'productApplications' | 'previousVisit'>,
  completedOrders: readonly RecordedOrder[],
): UsageDefaults {
  const usesAtAddress = [
    ...productApplications,
    ...(previousVisit?.productApplications.map((use) => ({
      ...use,
      updatedAt: previousVisit.finishedAt,
    })) ?? []),
  ];
  const usesNewestFirst = [
    ...usesAtAddress,
    ...completedOrders.flatMap((order) => order.productApplications),
  ].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
  const areas = [...usesAtAddress, ...usesNewestFirst].map((use) => use.area);

  const useCountByPestId = new Map<string, number>();
  for (const { pestId } of completedOrders.flatMap((order) => order.orderPests)) {
    useCountByPestId.set(pestId, (useCountByPestId.get(pestId) ?? 0) + 1);
  }

  const frequentPestIds = [...useCountByPestId]
    .sort(([, first], [, second]) => second - first)
    .map(([pestId]) => pestId);
  const previousPestIds = previousVisit?.orderPests.map(({ pestId }) => pestId) ?? [];

  return {
    lastUseByProductId: indexFirstByKey(usesNewestFirst, (use) => use.productId),
    recentAreas: [...indexFirstByKey(areas, normalizeSearchText).values()].slice(
      0,
      MAX_RECENT_AREAS,
    ),
    likelyPestIds: [...new Set([...previousPestIds, ...frequentPestIds])],
  };
}

/** The likely pests first. The others keep their order. */
export function sortPestsByUse<Pest extends { id: string }>(
  pests: readonly Pest[],
  likelyPestIds: readonly string[],
): Pest[] {
  const likelyPests = likelyPestIds.flatMap((id) => pests.find((pest) => pest.id === id) ?? []);
  return [...new Set([...likelyPests, ...pests])];
}
