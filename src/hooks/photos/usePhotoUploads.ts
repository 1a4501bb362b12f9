import { isAxiosError } from 'axios';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import type { PhotoPurpose, PhotoUrls } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

import { compressAndUpload } from './compressAndUpload';

export interface PendingUpload {
  id: number;
  uri: string;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

interface PhotoUploadsOptions {
  purpose: PhotoPurpose;
  /** With a maximum of 1, a new photo replaces the current one. */
  maxCount: number;
  /** The uploaded photos, which the caller's form holds. */
  photos: PhotoUrls[];
  onChange(photos: PhotoUrls[]): void;
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

/** Uploads picked photos one at a time, in order, and passes each result to `onChange`. */
export function usePhotoUploads({ purpose, maxCount, photos, onChange }: PhotoUploadsOptions) {
  const { photos: photoService } = useServices();
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const nextIdRef = useRef(0);
  const isSingle = maxCount === 1;

  // An upload finishes several renders after it starts, and must extend the list as it is then.
  const appendPhotoRef = useRef<(photo: PhotoUrls) => void>(null);
  useEffect(() => {
    appendPhotoRef.current = (photo) => onChange(isSingle ? [photo] : [...photos, photo]);
  });

  const { id: activeId, uri: activeUri } = pendingUploads.find((upload) => !upload.hasFailed) ?? {};

  useEffect(() => {
    if (activeUri === undefined) return;
    const controller = new AbortController();
    const { signal } = controller;
    const updateUpload = (changes: Partial<PendingUpload>) =>
      setPendingUploads((uploads) =>
        uploads.map((upload) => (upload.id === activeId ? { ...upload, ...changes } : upload)),
      );

    compressAndUpload(photoService, {
      uri: activeUri,
      purpose,
      signal,
      onProgress: (progress) => updateUpload({ progress }),
    }).then(
      (photo) => {
        if (signal.aborted) return;
        appendPhotoRef.current?.(photo);
        setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== activeId));
      },
      (error: unknown) => {
        if (signal.aborted) return;
        updateUpload({ hasFailed: true });
        const reason = isAxiosError(error) ? getErrorMessage(error) : i18n.t('photos:unreadable');
        showErrorToast(i18n.t('photos:uploadFailed'), reason);
      },
    );
    return () => controller.abort();
  }, [activeId, activeUri, photoService, purpose]);

  function addPhotos(uris: string[]) {
    const newUploads = uris.map((uri) => ({
      id: nextIdRef.current++,
      uri,
      progress: 0,
      hasFailed: false,
    }));
    setPendingUploads((uploads) => (isSingle ? newUploads : [...uploads, ...newUploads]));
  }

  function removeUpload({ id }: PendingUpload) {
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  /** Queues the upload last, so that it does not interrupt the active one. */
  function retryUpload(upload: PendingUpload) {
    removeUpload(upload);
    addPhotos([upload.uri]);
  }

  function removePhoto({ id }: PhotoUrls) {
    onChange(photos.filter((photo) => photo.id !== id));
  }

  function movePhoto(movedPhoto: PhotoUrls, index: number) {
    const otherPhotos = photos.filter((photo) => photo.id !== movedPhoto.id);
    onChange([...otherPhotos.slice(0, index), movedPhoto, ...otherPhotos.slice(index)]);
  }

  return {
    purpose,
    maxCount,
    photos,
    pendingUploads,
    remainingCount: isSingle ? 1 : maxCount - photos.length - pendingUploads.length,
    isUploading: activeUri !== undefined,
    hasFailedUploads: pendingUploads.some((upload) => upload.hasFailed),
    addPhotos,
    retryUpload,
    removeUpload,
    removePhoto,
    movePhoto,
  };
}
