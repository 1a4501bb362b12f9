// Runs the development servers, and Expo unless `--server-only` is passed. Ctrl-C stops them all.
const { existsSync } = require('node:fs');

const concurrently = require('concurrently');

if (existsSync('.env')) process.loadEnvFile('.env');

const serverCommands = ['api', 'worker', 'inbox', 'graph'].map((name) => ({
  name,
  command: `poetry -C server run python -m dev.${name}`,
  env: { PYTHONUNBUFFERED: '1' },
}));

const expoCommand = {
  name: 'expo',
  command: `expo start dev --go --offline --port ${process.env.PREVIEW_PORT || 8081}`,
  env: { EXPO_PUBLIC_API_PORT: process.env.API_PORT },
  // Expo prints its QR code and reads keys only when it has the terminal.
  raw: true,
};

const commands = process.argv.includes('--server-only')
  ? serverCommands
  : [...serverCommands, expoCommand];

concurrently(commands, {
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});
