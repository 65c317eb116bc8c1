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

interface PullResult extends Pick<PullResponse, 'hasMore' | 'resetReason'> {
  cursor: PullCursor;
  sections: Page['sections'];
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

/** Unlike `join`, concatenation links strings, so a page's megabytes are copied only when sent. */
function concatenateWithCommas(texts: string[]): string {
  return texts.reduce((list, text) => (list ? `${list},${text}` : text), '');
}

/** A JSON object with one array per table. */
function serializeSections(sections: Page['sections']): string {
  const properties = ROOT_TABLES.map((table) => {
    const values = sections.flatMap((section) => (section.table === table ? section.values : []));
    return `"${table}":[${concatenateWithCommas(values)}]`;
  });
  return `{${concatenateWithCommas(properties)}}`;
}

/** Rows stay text, because parsing and serializing them again would dominate a first pull. */
function serializeResponse(
  { company, publicUrl, now }: PullRequest,
  { cursor, hasMore, resetReason, sections }: PullResult,
): string {
  const envelope: Omit<PullResponse, 'changes' | 'removals'> = {
    cursor: encodeCursor(cursor),
    hasMore,
    resetRequired: resetReason !== null,
    resetReason,
    progress: cursor.progress,
    serverTime: now,
    publicUrl,
    company,
  };
  const changes = serializeSections(sections.filter(({ selection }) => selection !== 'revoked'));
  const removals = serializeSections(sections.filter(({ selection }) => selection === 'revoked'));
  return `${JSON.stringify(envelope).slice(0, -1)},"changes":${changes},"removals":${removals}}`;
}

/** What `pullChanges` returns for a cursor at the company's `syncVersion`; null for any other. */
export function answerUnchangedPull(request: PullRequest, syncVersion: number): string | null {
  const { cursor } = request;
  if (cursor?.sinceVersion !== syncVersion || getResetReason(request, syncVersion)) return null;
  return serializeResponse(request, { cursor, hasMore: false, resetReason: null, sections: [] });
}

/** One page of a pull, as the JSON text of a PullResponse. */
export async function pullChanges(request: PullRequest, source: PullSource): Promise<string> {
  const { member, company, syncEpoch, now } = request;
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
  return serializeResponse(request, {
    cursor: {
      syncEpoch,
      memberId: member.id,
      role: member.role,
      sinceVersion: page.nextPosition ? sinceVersion : position.untilVersion,
      position: page.nextPosition,
      progress: hasMore ? await advanceProgress(cursor, page, source) : null,
    },
    hasMore,
    resetReason,
    sections: page.sections,
  });
}
