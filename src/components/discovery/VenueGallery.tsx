import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import { PhotoCarousel } from '@/components/shared/PhotoCarousel';
import { PhotoCounter } from '@/components/shared/PhotoCounter';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import type { PhotoUrls } from '@/lib/api/generated';
import { PHOTO_SCRIM_GRADIENT } from '@/theme/colors';

interface VenueGalleryProps {
  photos: PhotoUrls[];
  width: number;
  height: number;
}

export function VenueGallery({ photos, width, height }: VenueGalleryProps) {
  const { t } = useTranslation('common');
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <View style={{ height }}>
      {photos.length === 0 ? (
        <Photo photo={null} className="flex-1" />
      ) : (
        <PhotoCarousel
          photos={photos}
          width={width}
          height={height}
          onIndexChange={setIndex}
          renderPhoto={(photo, photoIndex) => (
            <Pressable
              role="button"
              aria-label={t('photos.position', { position: photoIndex + 1, total: photos.length })}
              onPress={() => setViewerIndex(photoIndex)}
              className="flex-1"
            >
              <Photo photo={photo} className="flex-1" />
            </Pressable>
          )}
        />
      )}
      {/* Keeps the status bar legible over a pale photo. */}
      <View pointerEvents="none" className="absolute inset-x-0 top-0 h-28">
        <LinearGradient colors={PHOTO_SCRIM_GRADIENT} style={{ flex: 1 }} />
      </View>
      {photos.length > 1 && (
        <View pointerEvents="none" className="absolute bottom-9 right-4">
          <PhotoCounter index={Math.min(index, photos.length - 1)} photoCount={photos.length} />
        </View>
      )}
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}
