import { getLocalDate } from '../../formats/time-zone';
import type { Company } from '../../schemas/company';
import type { Member } from '../../schemas/member';
import type { PullProgress, PullResponse, ResetReason } from '../../schemas/sync';
import { ROOT_TABLES } from '../../schemas/tables';
import { encodeCursor, type PullCursor } from './cursor';
import type { PullSource } from './pull-source';
import { type Page, readPage } from './read-page';

export interface PullRequest {
  /** Null starts a first pull. */
  cursor: PullCursor | null;
  member: Member;
  company: Company;
  syncEpoch: string;
  publicUrl: string;
  now: string;
}

function getResetReason(
  { cursor, member, syncEpoch }: PullRequest,
  syncVersion: number,
): ResetReason | null {
  if (!cursor) return null;
  if (cursor.memberId !== member.id) return 'role_changed';
  // A cursor from the future reveals a restore even if the operator has not marked it.
  const cursorVersion = Math.max(cursor.position?.untilVersion ?? 0, cursor.sinceVersion ?? 0);
  if (cursor.syncEpoch !== syncEpoch || cursorVersion > syncVersion) return 'database_restored';
  return cursor.role === member.role ? null : 'role_changed';
}

export function isUpToDate(request: PullRequest, syncVersion: number): boolean {
  return request.cursor?.sinceVersion === syncVersion && !getResetReason(request, syncVersion);
}

async function advanceProgress(
  cursor: PullCursor | null,
  page: Page,
  source: PullSource,
): Promise<PullProgress | null> {
  const progress = cursor
    ? cursor.progress
    : { pulledOrderCount: 0, totalOrderCount: await source.countOrders() };
  if (!progress) return null;
  const { pulledOrderCount, totalOrderCount } = progress;
  return {
    pulledOrderCount: Math.min(pulledOrderCount + page.orderCount, totalOrderCount),
    totalOrderCount,
  };
}

/** The fragments of a JSON object with one array per table. */
function listJsonFragments(sections: Page['sections']): string[] {
  const separateWithCommas = (items: string[][]): string[] =>
    items.flatMap((fragments, index) => (index === 0 ? fragments : [',', ...fragments]));
  const properties = ROOT_TABLES.map((table) => {
    const values = sections.flatMap((section) => (section.table === table ? section.values : []));
    return [`"${table}":[`, ...separateWithCommas(values.map((value) => [value])), ']'];
  });
  return ['{', ...separateWithCommas(properties), '}'];
}

/**
 * One page of a pull, as the JSON text of a PullResponse. Rows stay text from `source` to the
 * response, because parsing and serializing them again would dominate a first pull.
 */
export async function pullChanges(request: PullRequest, source: PullSource): Promise<string> {
  const { member, company, syncEpoch, publicUrl, now } = request;
  const resetReason = getResetReason(request, source.syncVersion);
  const cursor = resetReason ? null : request.cursor;
  const sinceVersion = cursor?.sinceVersion ?? null;
  const position = cursor?.position ?? {
    untilVersion: source.syncVersion,
    today: getLocalDate(now, company.timeZone),
    sectionIndex: 0,
    lastKey: null,
  };
  const page = await readPage(source, member, sinceVersion, position);

  // A row that was stamped between two pages has left the range, so the pull is complete only
  // once a range ends at the snapshot's version.
  const hasMore = page.nextPosition !== null || position.untilVersion < source.syncVersion;
  const progress = hasMore ? await advanceProgress(cursor, page, source) : null;
  const envelope: Omit<PullResponse, 'changes' | 'removals'> = {
    cursor: encodeCursor({
      syncEpoch,
      memberId: member.id,
      role: member.role,
      sinceVersion: page.nextPosition ? sinceVersion : position.untilVersion,
      position: page.nextPosition,
      progress,
    }),
    hasMore,
    resetRequired: resetReason !== null,
    resetReason,
    progress,
    serverTime: now,
    publicUrl,
    company,
  };
  // One join, so that the megabytes of a page are copied once.
  return [
    JSON.stringify(envelope).slice(0, -1),
    ',"changes":',
    ...listJsonFragments(page.sections.filter(({ selection }) => selection !== 'revoked')),
    ',"removals":',
    ...listJsonFragments(page.sections.filter(({ selection }) => selection === 'revoked')),
    '}',
  ].join('');
}
