import {
  ACCESS_TOKEN_KEY,
  API_URL_KEY,
  CAMERA_PERMISSION_KEY,
  SCAN_EVENT,
} from '@dev/services/browserControls';
import type { BrowserContextOptions, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { Coordinates, PermissionState } from '@/services/types';

import { API_URL, PREVIEW_URL } from './environment';
import type { TestUser } from './testServer';

export interface DeviceOptions {
  /** Signed out when absent. */
  user?: TestUser;
  /** Location permission is denied when absent. */
  position?: Coordinates;
  cameraPermission?: PermissionState;
  isFirstLaunch?: boolean;
}

export function createContextOptions({
  user,
  position,
  cameraPermission = 'granted',
  isFirstLaunch = false,
}: DeviceOptions): BrowserContextOptions {
  const session = { state: { userId: user?.id ?? null, hasSeenWelcome: true }, version: 0 };
  const storedValues = {
    [API_URL_KEY]: API_URL,
    [CAMERA_PERMISSION_KEY]: cameraPermission,
    ...(user && { [ACCESS_TOKEN_KEY]: user.accessToken }),
    ...(!isFirstLaunch && { 'fernfork.session': JSON.stringify(session) }),
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({ name, value }));
  return {
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    permissions: position ? ['geolocation'] : [],
  };
}

/** Passes `text` to the open QR scanner, as if the camera had read it. */
export async function scanQrCode(page: Page, text: string): Promise<void> {
  await page.getByTestId('camera').waitFor({ state: 'attached' });
  await page.evaluate(
    ({ name, detail }) => window.dispatchEvent(new CustomEvent(name, { detail })),
    {
      name: SCAN_EVENT,
      detail: text,
    },
  );
}

/** Decodes the QR code in a screenshot of the page. Returns null when none is readable. */
export async function readQrCode(page: Page): Promise<string | null> {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}

/** Switches aeroplane mode. The preview's own files still load, so `page.reload()` is a restart. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const context = page.context();
  if (isOffline) {
    // Chromium treats a page that was served by a route as public, and asks before it calls localhost.
    await context.grantPermissions(['local-network-access']);
    await context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await context.setOffline(true);
  } else {
    await context.setOffline(false);
    await context.unroute(`${PREVIEW_URL}/**`);
  }
}
