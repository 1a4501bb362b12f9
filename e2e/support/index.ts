export { SW1A_1AA } from '@dev/fakeServer/state';
export { expect } from '@playwright/test';

export { readQrCode, scanQrCode, setOffline } from './device';
export { API_URL, GRAPH_URL, INBOX_URL } from './environment';
export { test } from './fixtures';
export { SAMPLE_PHOTO_PATH, uploadSamplePhoto } from './realTestServer';
export { captureScreen } from './screenshots';
export type { TestServer, TestUser, TestVenue } from './testServer';
