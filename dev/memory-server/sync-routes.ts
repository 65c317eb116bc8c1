import { parseInput } from '@suindara/server/src/api/parse-input';
import { AppError } from '@suindara/server/src/errors/app-error';
import { canReadMedia, canUploadMedia, type MediaOwner } from '@suindara/shared/rules/media-access';
import { MAX_MEDIA_BYTES } from '@suindara/shared/schemas/limits';
import {
  buildMediaKey,
  hasMagicBytes,
  MEDIA_KINDS,
  type MediaKind,
} from '@suindara/shared/schemas/media';
import { pushRequestSchema } from '@suindara/shared/schemas/sync';
import { parseCursor } from '@suindara/shared/sync/pull/cursor';
import { pullChanges } from '@suindara/shared/sync/pull/pull-changes';
import { applyPushes } from '@suindara/shared/sync/push/apply-pushes';
import { recordUpload } from '@suindara/shared/sync/record-upload';

import { toCompany } from './memory-database';
import { createMemoryPullSource } from './memory-pull-source';
import { getActor, type MemoryRequest, type MemoryRoutes } from './memory-request';
import { createMemoryTransaction } from './memory-transaction';

export const MEMORY_SERVER_URL = 'https://suindara.invalid';

function getAccessibleOwner(
  { database, id }: MemoryRequest,
  { member, company }: ReturnType<typeof getActor>,
  kind: MediaKind,
  canAccess: typeof canReadMedia,
): MediaOwner {
  const mediaKey = buildMediaKey(kind, id.toLowerCase());
  const owner = company.mediaOwners.get(mediaKey);
  const order = database.rows.getRow('serviceOrders', owner?.orderId ?? '');
  if (owner && canAccess(member, owner, order)) return owner;
  throw new AppError('not_found', `no accessible row refers to ${mediaKey}`);
}

async function uploadMedia(
  kind: MediaKind,
  request: MemoryRequest,
): Promise<{ remoteKey: string }> {
  const actor = getActor(request, { allowRemoved: true });
  const bytes = Buffer.from(new Uint8Array(request.body as ArrayBuffer));
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new AppError('payload_too_large', `request body exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  const owner = getAccessibleOwner(request, actor, kind, canUploadMedia);
  if (!hasMagicBytes(kind, bytes)) {
    throw new AppError('invalid_media', 'the body has another format');
  }
  const { mediaFiles } = actor.company;
  if (!bytes.equals(mediaFiles.get(owner.mediaKey) ?? bytes)) {
    throw new AppError('media_conflict', `${owner.mediaKey} already has other content`);
  }
  mediaFiles.set(owner.mediaKey, bytes);
  await recordUpload(owner, createMemoryTransaction(request.database, actor.company, request.now));
  return { remoteKey: owner.mediaKey };
}

function downloadMedia(kind: MediaKind, request: MemoryRequest): Uint8Array {
  const actor = getActor(request);
  const { mediaKey } = getAccessibleOwner(request, actor, kind, canReadMedia);
  const bytes = actor.company.mediaFiles.get(mediaKey);
  if (!bytes) throw new AppError('not_found', `${mediaKey} has not been uploaded`);
  return bytes;
}

export const SYNC_ROUTES: MemoryRoutes = {
  'POST /sync/push': async (request) => {
    const { member, company } = getActor(request, { allowRemoved: true });
    const { ops } = parseInput(pushRequestSchema, request.body);
    const [response] = await applyPushes(
      [{ actorId: member.id, inputs: ops }],
      createMemoryTransaction(request.database, company, request.now),
    );
    return response;
  },

  'GET /sync/pull': (request) => {
    const { database, query, now } = request;
    const { member, company } = getActor(request);
    const cursor = query.since ? parseCursor(query.since) : null;
    if (cursor === undefined) throw new AppError('invalid_cursor', 'since is not a pull cursor');
    const { syncEpoch } = company;
    return pullChanges(
      {
        cursor,
        member,
        company: toCompany(company, now),
        syncEpoch,
        publicUrl: MEMORY_SERVER_URL,
        now,
      },
      createMemoryPullSource(database, member),
    );
  },
};

for (const kind of MEDIA_KINDS) {
  SYNC_ROUTES[`POST /${kind}/:id`] = (request) => uploadMedia(kind, request);
  SYNC_ROUTES[`GET /${kind}/:id`] = (request) => downloadMedia(kind, request);
}
