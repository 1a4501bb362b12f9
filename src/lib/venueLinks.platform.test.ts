import { Platform } from 'react-native';

import { buildDirectionsUrl } from './venueLinks';

test('directions pass the escaped address text to the platform’s maps app', () => {
  const expectedPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

  expect(buildDirectionsUrl('A&B (rear), M1 1AE')).toBe(
    `${expectedPrefix}A%26B%20%28rear%29%2C%20M1%201AE%2C%20UK`,
  );
});
