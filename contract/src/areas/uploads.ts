import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { storableStringSchema } from '../core/validation';

/** URLs are signed and expire, so clients cache by `id` and `isBlurred`. */
export const photoSchema = z.object({
  id: z.string(),
  url: z.string(),
  thumbnailUrl: z.string(),
  /** Base64 ThumbHash placeholder. */
  thumbhash: z.string(),
  width: z.number(),
  height: z.number(),
  isBlurred: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The `url` of one of the sender's own uploads. Its signature may have expired. */
export const photoUrlSchema = storableStringSchema.min(1).max(1000);

export const uploadEndpoints = {
  createUpload: defineEndpoint({
    summary: 'Upload a photo. It is rotated upright and re-encoded without metadata',
    method: 'POST',
    path: '/uploads',
    access: 'notBanned',
    rateLimit: 'uploads',
    isUpload: true,
    isCreation: true,
    response: photoSchema,
  }),
};
