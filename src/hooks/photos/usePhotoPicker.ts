import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/services/ServicesContext';

import type { PhotoUploads } from './usePhotoUploads';

/** Opens the library or the camera, and adds the result to `uploads`. */
export function usePhotoPicker(uploads: PhotoUploads, onCameraRefused: () => void) {
  const { t } = useTranslation('photos');
  const { camera, photos: photoService } = useServices();

  async function chooseFromLibrary() {
    try {
      const uris = await photoService.pickPhotos(uploads.remainingCount);
      if (uris.length > 0) uploads.addPhotos(uris);
    } catch {
      showErrorToast(t('libraryFailed'));
    }
  }

  async function takePhoto() {
    try {
      if ((await camera.requestPermission()) !== 'granted') {
        onCameraRefused();
        return;
      }
      const uri = await photoService.takePhoto();
      if (uri) uploads.addPhotos([uri]);
    } catch {
      showErrorToast(t('cameraFailed'));
    }
  }

  return { chooseFromLibrary, takePhoto };
}
