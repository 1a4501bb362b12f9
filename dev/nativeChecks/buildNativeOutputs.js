const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const BASE_ENVIRONMENT = {
  ...process.env,
  CI: '1',
  EXPO_NO_DOTENV: '1',
  API_BASE_URL: 'https://api.example.org',
};

function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'fernfork-native-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

function runExpo(args, cwd, environment) {
  execFileSync('npx', ['expo', ...args], {
    cwd,
    env: { ...BASE_ENVIRONMENT, ...environment },
    stdio: 'pipe',
  });
}

/** Exports both production bundles with the `expo export` options in `args`. Returns the output directory. */
function exportBundles(args = []) {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', ...args, '--output-dir', outputDirectory], REPOSITORY_ROOT);
  return outputDirectory;
}

/** Generates android/ and ios/ in a copy of the project, since prebuild edits package.json. Returns the copy. */
function generateNativeProjects(environment) {
  const projectDirectory = createTemporaryDirectory();
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(['prebuild', '--no-install'], projectDirectory, environment);
  return projectDirectory;
}

/** Returns build settings with placeholder Google keys and service files. */
function createGoogleEnvironment() {
  const directory = createTemporaryDirectory();
  const jsonPath = path.join(directory, 'google-services.json');
  const plistPath = path.join(directory, 'GoogleService-Info.plist');
  fs.writeFileSync(jsonPath, '{}');
  fs.writeFileSync(plistPath, '<plist version="1.0"><dict/></plist>');
  return {
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    GOOGLE_SERVICES_JSON: jsonPath,
    GOOGLE_SERVICE_INFO_PLIST: plistPath,
  };
}

module.exports = { createGoogleEnvironment, exportBundles, generateNativeProjects };
