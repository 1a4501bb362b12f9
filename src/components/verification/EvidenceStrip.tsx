import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView } from 'react-native';

import { Photo } from '@/components/shared/Photo';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { Text } from '@/components/shared/Text';
import type { PhotoUrls } from '@/lib/api/generated';

interface EvidenceStripProps {
  categoryName: string;
  photos: PhotoUrls[];
}

/** Memoised, because the review form renders again with every score. */
export const EvidenceStrip = memo(function EvidenceStrip({
  categoryName,
  photos,
}: EvidenceStripProps) {
  const { t } = useTranslation('verification');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (photos.length === 0) {
    return (
      <Text variant="caption" color="textMuted">
        {t('evidence.noPhotos')}
      </Text>
    );
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={t('evidence.photoLabel', {
              category: categoryName,
              position: index + 1,
              total: photos.length,
            })}
            onPress={() => setViewerIndex(index)}
            className="active:opacity-70"
          >
            <Photo photo={photo} size="thumbnail" isPrivate className="h-24 w-24 rounded-control" />
          </Pressable>
        ))}
      </ScrollView>
      <PhotoViewer
        photos={photos}
        initialIndex={viewerIndex}
        isPrivate
        onClose={() => setViewerIndex(null)}
      />
    </>
  );
});
