/** The names through which a browser flow, or the browser console, controls the fake services. */

/** localStorage keys. */
export const API_URL_KEY = 'fernfork.dev.apiUrl';
export const ACCESS_TOKEN_KEY = 'fernfork.dev.accessToken';
export const CAMERA_PERMISSION_KEY = 'fernfork.dev.cameraPermission';

/** A CustomEvent on `window` whose `detail` is the text of a scanned QR code. */
export const SCAN_EVENT = 'fernfork:scan';
