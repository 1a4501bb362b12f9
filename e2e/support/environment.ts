import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

const envFilePath = path.join(REPOSITORY_ROOT, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

/** A run uses five ports from this one, and a PostgreSQL and a Redis database derived from it. */
const basePort = Number(process.env.E2E_BASE_PORT || 9000);

export const PORTS = {
  api: basePort,
  preview: basePort + 1,
  smtp: basePort + 2,
  inbox: basePort + 3,
  graph: basePort + 4,
};

export const API_URL = `http://localhost:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const INBOX_URL = `http://localhost:${PORTS.inbox}`;
export const GRAPH_URL = `http://localhost:${PORTS.graph}`;

function replaceDatabaseName(address: string, databaseName: string): string {
  const url = new URL(address);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

// The port's hundreds digit. Database 0 belongs to `npm run dev`.
const redisDatabaseNumber = Math.floor(basePort / 100) % 10 || 10;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: replaceDatabaseName(
    process.env.DATABASE_URL || 'postgresql://localhost',
    `fernfork_e2e_${basePort}`,
  ),
  REDIS_URL: replaceDatabaseName(
    process.env.REDIS_URL || 'redis://localhost:6379',
    String(redisDatabaseNumber),
  ),
  MEDIA_DIRECTORY: path.join(REPOSITORY_ROOT, 'server/var', `e2e-media-${basePort}`),
  API_PORT: String(PORTS.api),
  PREVIEW_PORT: String(PORTS.preview),
  SMTP_PORT: String(PORTS.smtp),
  INBOX_PORT: String(PORTS.inbox),
  GRAPH_PORT: String(PORTS.graph),
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH or a Chromium on PATH. Undefined selects Playwright's own download. */
export function findChromium(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
}
