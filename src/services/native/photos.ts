import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoService } from '../types';

const MAX_EDGE_PIXELS = 1600;
const MAX_SIZE_BYTES = 2_000_000;
const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.3];

export interface PhotoFileAccess {
  getFileSize(uri: string): Promise<number>;
  createFormData: PhotoService['createFormData'];
}

async function renderWithinMaxEdge(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The rendered size accounts for EXIF orientation, which the picker's size may not.
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_EDGE_PIXELS) return image;

    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    const resizedImage = await context.renderAsync();
    image.release();
    return resizedImage;
  } finally {
    context.release();
  }
}

export function createPhotoService({ getFileSize, createFormData }: PhotoFileAccess): PhotoService {
  return {
    createFormData,

    async pickPhotos(maxCount) {
      // The picker reads a selectionLimit of 0 as unlimited.
      if (maxCount < 1) return [];
      const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
    },

    async takePhoto() {
      const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
      return assets?.[0]?.uri ?? null;
    },

    // Every photo is re-encoded, because the iOS picker returns HEIC files unchanged.
    async compressPhoto(uri) {
      const image = await renderWithinMaxEdge(uri);
      try {
        for (const quality of JPEG_QUALITIES) {
          const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
          if ((await getFileSize(result.uri)) <= MAX_SIZE_BYTES) return result.uri;
        }
        throw new Error(`Photo exceeds ${MAX_SIZE_BYTES} bytes at the lowest JPEG quality`);
      } finally {
        image.release();
      }
    },
  };
}
