import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useSessionStore } from '@/stores/session';

import { Photo } from './Photo';

function renderImageProps(url: string, isPrivate: boolean) {
  useSessionStore.setState({ accessToken: 'token' });
  render(<Photo photo={{ url }} isPrivate={isPrivate} />);
  return screen.UNSAFE_getByType(Image).props;
}

test('a private photo is requested with the access token and not cached on disk', () => {
  const { source, cachePolicy } = renderImageProps('/v1/evidence/1', true);

  expect(source.headers).toEqual({ Authorization: 'Bearer token' });
  expect(cachePolicy).toBe('memory');
});

test.each([
  ['a public photo', '/media/1.webp', false],
  ['a private photo outside the API', 'https://example.org/1.jpg', true],
])('%s is requested without the access token', (_description, url, isPrivate) => {
  expect(renderImageProps(url, isPrivate).source.headers).toBeUndefined();
});
