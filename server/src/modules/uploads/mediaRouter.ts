import { idSchema } from '@carnation/contract';
import { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { NotFoundError, requireFound } from '../../core/errors';
import { getPhotoKey, isPhotoRequestValid, PHOTO_VARIANTS } from '../../storage/photoUrls';

const photoRequestSchema = z.object({
  id: idSchema,
  variant: z.enum(PHOTO_VARIANTS),
  expires: z.coerce.number(),
  signature: z.string(),
});

export function createMediaRouter(context: ServerContext): Router {
  return Router().get('/media/:id/:variant', async (request, response) => {
    const photoRequest = photoRequestSchema.safeParse({ ...request.query, ...request.params }).data;
    if (!photoRequest || !isPhotoRequestValid(context, photoRequest)) {
      throw new NotFoundError();
    }
    const file = requireFound(
      await context.storage.read(getPhotoKey(photoRequest.id, photoRequest.variant)),
    );
    response.set('Cache-Control', 'private, max-age=3600').type('jpeg').send(file);
  });
}
