import { getVisibilityScope, type Viewer } from '../../rules/visibility';
import { ROOT_TABLES, type RootTable } from '../../schemas/tables';

/**
 * A first pull sends orders by urgency: those scheduled for today, other open ones, then the
 * rest. A client's rows go with its most urgent order.
 */
export type PullTier = 'today' | 'open' | 'remaining';

const TIERED_TABLES: readonly RootTable[] = [
  'clients',
  'clientSites',
  'serviceOrders',
  'monitoringStations',
];
const OFFICE_TABLES: readonly RootTable[] = ['servicePlans', 'heldWork'];
/** Members and catalogs. */
const REFERENCE_TABLES = ROOT_TABLES.filter(
  (table) => !TIERED_TABLES.includes(table) && !OFFICE_TABLES.includes(table),
);

/**
 * One table's share of a pull. Besides a tier, `selection` is one of:
 * - `changed`: visible rows stamped within the version range;
 * - `granted`: older rows of clients that became visible within the range;
 * - `revoked`: the ids of rows that stopped being visible within the range.
 */
export interface PullSection {
  table: RootTable;
  selection: PullTier | 'changed' | 'granted' | 'revoked';
}

function createSections(
  tables: readonly RootTable[],
  selection: PullSection['selection'],
): PullSection[] {
  return tables.map((table) => ({ table, selection }));
}

const FIRST_PULL_SECTIONS = [
  ...createSections(REFERENCE_TABLES, 'changed'),
  ...createSections(TIERED_TABLES, 'today'),
  ...createSections(TIERED_TABLES, 'open'),
  ...createSections(OFFICE_TABLES, 'changed'),
  ...createSections(TIERED_TABLES, 'remaining'),
];

const SELECTIONS_BY_SCOPE = {
  all: ['changed'],
  none: [],
  assignedOrders: ['changed', 'revoked'],
  assignedClients: ['changed', 'granted', 'revoked'],
} as const;

/** The sections of a pull, in the order in which its pages read them. */
export function listPullSections(viewer: Viewer, isFirstPull: boolean): PullSection[] {
  if (isFirstPull) {
    return FIRST_PULL_SECTIONS.filter(({ table }) => getVisibilityScope(viewer, table) !== 'none');
  }
  return ROOT_TABLES.flatMap((table) =>
    SELECTIONS_BY_SCOPE[getVisibilityScope(viewer, table)].map((selection) => ({
      table,
      selection,
    })),
  );
}
