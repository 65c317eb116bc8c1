import { canReadMedia, canUploadMedia, type MediaOwner } from '@suindara/shared/rules/media-access';
import { parseMediaKey } from '@suindara/shared/schemas/media';
import type { Member } from '@suindara/shared/schemas/member';
import { recordUpload } from '@suindara/shared/sync/record-upload';

import { AppError } from '../../errors/app-error';
import { withCompanyLock } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { createSyncTransaction } from '../sync/sync-transaction';
import { verifyImage } from './verify-image';

async function findAccessibleOwner(
  { database: { models } }: ServerDependencies,
  member: Member,
  mediaKey: string,
  canAccess: typeof canReadMedia,
): Promise<MediaOwner | null> {
  const { companyId } = member;
  const owner = (await models.mediaOwners.findOne({ where: { companyId, mediaKey } }))?.get();
  const order = owner?.orderId
    ? await models.serviceOrders.findOne({
        where: { companyId, id: owner.orderId },
        attributes: ['technicianId', 'formerTechnicianIds', 'photos', 'signatures'],
      })
    : null;
  return owner && canAccess(member, owner, order?.get()) ? owner : null;
}

export async function uploadMedia(
  dependencies: ServerDependencies,
  member: Member,
  mediaKey: string,
  bytes: Uint8Array,
): Promise<void> {
  const { database, mediaStore } = dependencies;
  const owner = await findAccessibleOwner(dependencies, member, mediaKey, canUploadMedia);
  if (!owner) throw new AppError('not_found', `no accessible row refers to ${mediaKey}`);
  await verifyImage(parseMediaKey(mediaKey).kind, bytes);
  // The file is durable before a row says so. After a crash in between, the device uploads again.
  await mediaStore.saveMedia(member.companyId, mediaKey, bytes);
  await withCompanyLock(dependencies, member.companyId, (lock) =>
    recordUpload(owner, createSyncTransaction(database, lock)),
  );
}

/** Null for a file outside the member's access, as for one that has not been uploaded. */
export async function readAccessibleMedia(
  dependencies: ServerDependencies,
  member: Member,
  mediaKey: string,
): Promise<Buffer | null> {
  const owner = await findAccessibleOwner(dependencies, member, mediaKey, canReadMedia);
  return owner && dependencies.mediaStore.readMedia(member.companyId, mediaKey);
}
