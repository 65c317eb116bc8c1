import type { Viewer } from '../../rules/visibility';
import {
  MAX_PULL_PAGE_BYTES,
  MAX_PULL_PAGE_ORDERS,
  MAX_PULL_PAGE_ROWS,
} from '../../schemas/limits';
import type { PullPosition } from './cursor';
import type { PullSource, SectionRows } from './pull-source';
import { listPullSections, type PullSection } from './sections';

export interface Page {
  sections: (PullSection & SectionRows)[];
  orderCount: number;
  /** Null when the version range has been read to its end. */
  nextPosition: PullPosition | null;
}

/** Reads sections from `position` on, until a limit of the page is reached. */
export async function readPage(
  source: PullSource,
  viewer: Viewer,
  sinceVersion: number | null,
  position: PullPosition,
): Promise<Page> {
  const page: Page = { sections: [], orderCount: 0, nextPosition: null };
  let remainingRowCount = MAX_PULL_PAGE_ROWS;
  let remainingByteCount = MAX_PULL_PAGE_BYTES;

  for (const [sectionIndex, section] of listPullSections(viewer, sinceVersion === null).entries()) {
    if (sectionIndex < position.sectionIndex) continue;
    const { table, selection } = section;
    const hasOrders = table === 'serviceOrders' && selection !== 'revoked';
    const maxRowCount = hasOrders
      ? Math.min(remainingRowCount, MAX_PULL_PAGE_ORDERS - page.orderCount)
      : remainingRowCount;
    const rows = await source.readSection({
      table,
      selection,
      today: position.today,
      untilVersion: position.untilVersion,
      lastKey: sectionIndex === position.sectionIndex ? position.lastKey : null,
      sinceVersion,
      maxRowCount,
      maxByteCount: remainingByteCount,
    });
    if (!rows) continue;

    page.sections.push({ table, selection, ...rows });
    if (hasOrders) page.orderCount += rows.values.length;
    remainingRowCount -= rows.values.length;
    remainingByteCount -= rows.byteCount;
    if (rows.values.length === maxRowCount || remainingByteCount <= 0) {
      return { ...page, nextPosition: { ...position, sectionIndex, lastKey: rows.lastKey } };
    }
  }
  return page;
}
