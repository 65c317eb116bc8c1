import { type Request, Router } from 'express';
import { z } from 'zod';

import { idSchema } from '@suindara/shared/schemas/fields';
import { MAX_MEDIA_BYTES } from '@suindara/shared/schemas/limits';
import {
  buildMediaKey,
  MEDIA_FORMATS,
  MEDIA_KINDS,
  type MediaKind,
} from '@suindara/shared/schemas/media';

import { AppError } from '../errors/app-error';
import type { ServerDependencies } from '../services/dependencies';
import { readAccessibleMedia, uploadMedia } from '../services/media/media-transfer';
import { getActor, requireMember } from './middleware/authentication';
import { getBodyBytes, parseBinaryBody } from './middleware/request-body';
import { parseInput } from './parse-input';

const mediaParametersSchema = z.object({ id: idSchema });

function getMediaKey(kind: MediaKind, request: Request): string {
  return buildMediaKey(kind, parseInput(mediaParametersSchema, request.params).id);
}

export function createMediaRouter(dependencies: ServerDependencies): Router {
  const router = Router();

  for (const kind of MEDIA_KINDS) {
    router.post(
      `/${kind}/:id`,
      requireMember(dependencies, { allowRemoved: true }),
      parseBinaryBody(MAX_MEDIA_BYTES),
      async (request, response) => {
        const mediaKey = getMediaKey(kind, request);
        await uploadMedia(dependencies, getActor(request).member, mediaKey, getBodyBytes(request));
        response.json({ remoteKey: mediaKey });
      },
    );

    router.get(`/${kind}/:id`, requireMember(dependencies), async (request, response) => {
      const mediaKey = getMediaKey(kind, request);
      const bytes = await readAccessibleMedia(dependencies, getActor(request).member, mediaKey);
      if (!bytes) throw new AppError('not_found', `${mediaKey} is not accessible or not uploaded`);
      response.type(MEDIA_FORMATS[kind].mimeType).send(bytes);
    });
  }

  return router;
}
