import { clsx } from 'clsx';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/lib/api/client';
import { useSessionStore } from '@/stores/session';

import { Icon } from './Icon';

/** Each URL is a path on the API, an absolute URL or a local file URI. */
export interface PhotoSource {
  url: string;
  cardUrl?: string;
  thumbnailUrl?: string;
  blurhash?: string | null;
}

const URL_KEYS = { thumbnail: 'thumbnailUrl', card: 'cardUrl', full: 'url' } as const;

interface PhotoProps {
  photo: PhotoSource | null | undefined;
  size?: keyof typeof URL_KEYS;
  /** The accessible name. A photo without one is decorative. */
  label?: string;
  /** Sends the access token with the request and keeps the image out of the disk cache. */
  isPrivate?: boolean;
  contentFit?: ImageContentFit;
  className?: string;
}

function createSource(url: string, accessToken: string | null): ImageSource {
  const uri = resolveApiUrl(url);
  // Only our own API may receive the access token.
  return accessToken && url.startsWith('/')
    ? { uri, headers: { Authorization: `Bearer ${accessToken}` } }
    : { uri };
}

export function Photo({
  photo,
  size = 'card',
  label,
  isPrivate = false,
  contentFit = 'cover',
  className,
}: PhotoProps) {
  const accessToken = useSessionStore((state) => (isPrivate ? state.accessToken : null));
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = photo ? (photo[URL_KEYS[size]] ?? photo.url) : null;
  // A new source object with headers makes expo-image fetch the photo again.
  const source = useMemo(
    () => (url === null ? null : createSource(url, accessToken)),
    [url, accessToken],
  );

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      className={clsx(
        'items-center justify-center overflow-hidden',
        contentFit === 'cover' && 'bg-surface-muted',
        className,
      )}
    >
      {url !== null && (
        <Image
          accessible={false}
          accessibilityLabel=""
          source={source}
          placeholder={photo?.blurhash ? { blurhash: photo.blurhash } : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          recyclingKey={url}
          transition={isPrivate ? 0 : 150}
          onError={() => setFailedUrl(url)}
          onLoad={() => setFailedUrl(null)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(url === null || url === failedUrl) && (
        <Icon name="image-outline" size={28} color="borderStrong" />
      )}
    </View>
  );
}
