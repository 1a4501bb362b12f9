import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashlytics';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('an error is passed to Crashlytics with no other data', () => {
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test('a build without a Firebase app does not start Crashlytics', () => {
  (getApps as jest.Mock).mockReturnValue([]);

  createCrashReporter().recordError(new Error('Render failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
