import { File } from 'expo-file-system';

import type { PhotoFileAccess } from './photos';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export const photoFileAccess: PhotoFileAccess = {
  getFileSize: async (uri) => new File(uri).size,

  async createFormData(uri) {
    const formData = new FormData();
    formData.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return formData;
  },
};
