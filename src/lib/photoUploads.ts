import { i18n } from './i18n';
import { showErrorToast, showInfoToast } from './toast';

export interface UploadState {
  isUploading: boolean;
  hasFailedUploads: boolean;
}

/** Returns whether a form can be saved without losing a photo. When it cannot, a toast says why. */
export function confirmUploadsFinished(uploads: UploadState | UploadState[]): boolean {
  const states = [uploads].flat();
  if (states.some((state) => state.isUploading)) {
    showInfoToast(i18n.t('photos:stillUploading'));
    return false;
  }
  if (states.some((state) => state.hasFailedUploads)) {
    showErrorToast(i18n.t('photos:resolveFailedUploads'));
    return false;
  }
  return true;
}
