import { randomUUID } from 'node:crypto';

import type { SessionApi } from '@suindara/shared/api/client';
import type { SignInResponse } from '@suindara/shared/schemas/account';
import { buildMediaKey, type MediaKind } from '@suindara/shared/schemas/media';
import type { Member } from '@suindara/shared/schemas/member';
import type { Payload, SyncOperation } from '@suindara/shared/schemas/sync';
import type { SyncTable } from '@suindara/shared/schemas/tables';

export interface DemoSession extends SignInResponse {
  member: Member;
}

/** Queues one member's writes and sends them as the app does: rows first, then their media. */
export class DemoDevice {
  private readonly operations: SyncOperation[] = [];
  private readonly uploads: { mediaKey: string; bytes: Promise<Uint8Array> }[] = [];

  constructor(
    readonly session: DemoSession,
    readonly api: SessionApi,
  ) {}

  /** Returns the row id. */
  queueUpsert(table: SyncTable, payload: Payload, rowId: string = randomUUID()): string {
    this.operations.push({ id: randomUUID(), table, rowId, op: 'upsert', payload });
    return rowId;
  }

  /** Returns the media key. */
  queueUpload(kind: MediaKind, bytes: Promise<Uint8Array>, mediaId: string = randomUUID()): string {
    const mediaKey = buildMediaKey(kind, mediaId);
    this.uploads.push({ mediaKey, bytes });
    return mediaKey;
  }

  async flushQueue(): Promise<void> {
    const operations = this.operations.splice(0);
    const { results } = await this.api.sync.pushOperations(operations);
    results.forEach(({ outcome, isHeld, code, message }, index) => {
      if (outcome === 'applied' || isHeld) return;
      throw new Error(`demo ${operations[index]?.table} upsert was ${outcome}: ${message ?? code}`);
    });
    await Promise.all(
      this.uploads
        .splice(0)
        .map(async ({ mediaKey, bytes }) => this.api.media.uploadMedia(mediaKey, await bytes)),
    );
  }
}
