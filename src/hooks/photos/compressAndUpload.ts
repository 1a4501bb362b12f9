import { uploadPhoto, type PhotoPurpose, type PhotoUrls } from '@/lib/api/generated';
import type { PhotoService } from '@/services/types';

interface UploadOptions {
  uri: string;
  purpose: PhotoPurpose;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress(progress: number): void;
}

export async function compressAndUpload(
  photoService: PhotoService,
  { uri, purpose, signal, onProgress }: UploadOptions,
): Promise<PhotoUrls> {
  const formData = await photoService.createFormData(await photoService.compressPhoto(uri));
  formData.append('purpose', purpose);
  const { data } = await uploadPhoto({
    // The generated serializer turns React Native's file part into JSON text, so the real body replaces this one.
    body: { file: new Blob(), purpose },
    bodySerializer: () => formData,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return data;
}
