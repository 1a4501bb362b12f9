import type { Services } from '../types';
import { authBrowser } from './authBrowser';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { display } from './display';
import { haptics } from './haptics';
import { location } from './location';
import { photoFileAccess } from './photoFileAccess';
import { createPhotoService } from './photos';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { tokenStore } from './tokenStore';

/** The adapters that need no API key and no build-time configuration. */
export const deviceServices: Omit<Services, 'apiBaseUrl' | 'crashReporter' | 'MapView'> = {
  authBrowser,
  camera,
  connectivity,
  display,
  haptics,
  location,
  photos: createPhotoService(photoFileAccess),
  sharing,
  tokenStore,
  TimePicker,
};
