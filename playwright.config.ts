import { defineConfig } from '@playwright/test';

import { findChromium, PORTS, PREVIEW_URL, SERVER_ENVIRONMENT } from './e2e/support/environment';
import type { ServerOptions } from './e2e/support/fixtures';

const PYTHON = 'poetry -C server run python';
const resetOption = process.env.E2E_KEEP_DATABASE ? '' : '--reset';

const servers = [
  {
    name: 'api',
    command: `${PYTHON} -m dev.prepare --sample-postcodes ${resetOption} && ${PYTHON} -m dev.api`,
    port: PORTS.api,
  },
  { name: 'worker', command: `${PYTHON} -m dev.worker` },
  { name: 'inbox', command: `${PYTHON} -m dev.inbox`, port: PORTS.inbox },
  { name: 'graph', command: `${PYTHON} -m dev.graph`, port: PORTS.graph },
  {
    name: 'preview',
    command: `sirv dev/dist-web --single --dev --dotfiles --quiet --port ${PORTS.preview}`,
    port: PORTS.preview,
  },
];

export default defineConfig<ServerOptions>({
  // The server has one clock, which tests adjust.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'contract-fake', testDir: 'e2e/contract', use: { serverKind: 'fake' } },
    { name: 'contract-real', testDir: 'e2e/contract' },
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1) },
    },
  ],
  webServer: servers.map((server) => ({
    ...server,
    env: SERVER_ENVIRONMENT,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  })),
});
