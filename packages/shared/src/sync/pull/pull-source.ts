import type { PullPosition } from './cursor';
import type { PullSection } from './sections';

export type RowKey = NonNullable<PullPosition['lastKey']>;

/**
 * Rows are sorted by RowKey: descending in a first pull, so that recent history comes first, and
 * ascending otherwise, so that a revoked row which is stamped between two pages is still ahead.
 */
export interface SectionQuery extends PullSection, Omit<PullPosition, 'sectionIndex'> {
  /** Exclusive; null in a first pull. */
  sinceVersion: number | null;
  maxRowCount: number;
  /** The row that reaches this size is the last one. */
  maxByteCount: number;
}

export interface SectionRows {
  /** The JSON text of each row, or of each id in a `revoked` section. */
  values: string[];
  byteCount: number;
  lastKey: RowKey;
}

/** What one member may see of one snapshot of a server's storage. */
export interface PullSource {
  /** The company's version in the snapshot. */
  syncVersion: number;
  countOrders(): Promise<number>;
  /** Null when no row matches. */
  readSection(query: SectionQuery): Promise<SectionRows | null>;
}
