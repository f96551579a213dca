import { z } from 'zod';

/** The value of a `PhotoField`. Until `isUploaded`, the photo is a file on this phone. */
export const photoSchema = z.object({ id: z.string(), isUploaded: z.boolean() }).nullable();

export type PhotoValue = NonNullable<z.output<typeof photoSchema>>;

export function toUploadedPhoto(photoId: string | null | undefined): PhotoValue | null {
  return photoId ? { id: photoId, isUploaded: true } : null;
}

export function toQueuedPhoto(photoId: string | null | undefined): PhotoValue | null {
  return photoId ? { id: photoId, isUploaded: false } : null;
}
