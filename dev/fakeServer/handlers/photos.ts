import { randomUUID } from 'node:crypto';

import type { PhotoUrls, UploadPhotoData, UploadPhotoResponse } from '@/lib/api/generated';

import type { HandlerContext } from '../router';

export function buildPhotoUrls(id: string = randomUUID()): PhotoUrls {
  return {
    id,
    url: `/media/${id}/original.jpg`,
    cardUrl: `/media/${id}/card.webp`,
    thumbnailUrl: `/media/${id}/thumbnail.webp`,
    blurhash: 'L00000fQfQfQfQfQfQfQfQfQfQfQ',
  };
}

export function registerPhotosHandlers({ router }: HandlerContext) {
  router.addRoute<UploadPhotoData, UploadPhotoResponse>('POST', '/v1/photos', ({ requireUser }) => {
    requireUser();
    return buildPhotoUrls();
  });
}
