// Checks the production bundles and the generated native projects. Needs no Apple or Android SDK.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { before, describe, test } = require('node:test');

const {
  createGoogleEnvironment,
  exportBundles,
  generateNativeProjects,
} = require('./buildNativeOutputs');

const MAX_BUNDLE_BYTES = 8_000_000;
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const IOS_INFO_PLIST = 'ios/Fernfork/Info.plist';

const readText = (directory, filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

describe('production bundles', () => {
  let plainDirectory;
  let mappedDirectory;
  before(() => {
    // Without source maps Hermes embeds its debug information, which gives the larger bundle.
    plainDirectory = exportBundles();
    mappedDirectory = exportBundles(['--source-maps']);
  });
  const getBundlePath = (directory, platform) =>
    JSON.parse(readText(directory, 'metadata.json')).fileMetadata[platform].bundle;

  for (const platform of ['ios', 'android']) {
    test(`the ${platform} Hermes bundle is under ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const { size } = fs.statSync(
        path.join(plainDirectory, getBundlePath(plainDirectory, platform)),
      );

      context.diagnostic(`${size} bytes`);
      assert.ok(size < MAX_BUNDLE_BYTES, `size is ${size} bytes`);
    });

    test(`the ${platform} bundle holds no development or browser code`, () => {
      const mapPath = `${getBundlePath(mappedDirectory, platform)}.map`;
      const { sources } = JSON.parse(readText(mappedDirectory, mapPath));

      assert.ok(sources.includes('/src/App.tsx'));
      assert.deepEqual(
        sources.filter((source) =>
          /^\/(dev|e2e|node_modules\/(react-native-web|react-dom))\//.test(source),
        ),
        [],
      );
    });
  }
});

describe('native projects with Google keys and service files', () => {
  let directory;
  before(() => {
    directory = generateNativeProjects(createGoogleEnvironment());
  });

  test('Android requests only the permissions that the app uses', () => {
    const permissions = listMatches(
      readText(directory, ANDROID_MANIFEST),
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
    );

    assert.deepEqual(permissions, [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS declares only the purposes that the app has', () => {
    const purposes = listMatches(
      readText(directory, IOS_INFO_PLIST),
      /<key>NS(\w+)UsageDescription</g,
    );

    // expo-dev-client adds LocalNetwork, and removes it from a release build.
    assert.deepEqual(purposes, ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary']);
  });

  test('both platforms open fernfork:// links', () => {
    assert.match(readText(directory, ANDROID_MANIFEST), /android:scheme="fernfork"/);
    assert.match(readText(directory, IOS_INFO_PLIST), /<string>fernfork<\/string>/);
  });

  test('each platform gets its own Google Maps key', () => {
    assert.match(readText(directory, ANDROID_MANIFEST), /android-maps-key/);
    assert.match(readText(directory, IOS_INFO_PLIST), /ios-maps-key/);
  });

  test('both platforms set up Crashlytics', () => {
    assert.match(
      readText(directory, 'android/app/build.gradle'),
      /com\.google\.firebase\.crashlytics/,
    );
    assert.match(readText(directory, 'ios/Fernfork/AppDelegate.swift'), /FirebaseApp\.configure/);
  });

  test('iOS links Firebase statically, without Swift Package Manager', () => {
    assert.match(readText(directory, 'ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
    assert.equal(
      JSON.parse(readText(directory, 'ios/Podfile.properties.json'))['ios.useFrameworks'],
      'static',
    );
  });
});

test('native projects generate without Google keys or service files', () => {
  const emptyEnvironment = Object.fromEntries(
    Object.keys(createGoogleEnvironment()).map((name) => [name, '']),
  );

  const directory = generateNativeProjects(emptyEnvironment);

  assert.doesNotMatch(readText(directory, 'android/app/build.gradle'), /google-services/);
});

test('generating native projects without API_BASE_URL fails and names the setting', () => {
  assert.throws(() => generateNativeProjects({ API_BASE_URL: '' }), /API_BASE_URL must be/);
});
