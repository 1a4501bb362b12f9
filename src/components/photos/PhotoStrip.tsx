import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';

import { Field } from '@/components/shared/Field';
import { PhotoViewer } from '@/components/shared/PhotoViewer';
import { Text } from '@/components/shared/Text';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { spacing } from '@/theme/dimensions';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoOrderSheet } from './PhotoOrderSheet';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile } from './PhotoTile';
import { UploadOverlay } from './UploadOverlay';

interface PhotoStripProps {
  uploads: PhotoUploads;
  label: string;
  hint?: string;
  error?: string;
}

/** Pressing a venue photo offers to reorder it, and pressing any other opens the viewer. */
export function PhotoStrip({ uploads, label, hint, error }: PhotoStripProps) {
  const { t } = useTranslation('photos');
  const scrollViewRef = useRef<ScrollView>(null);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { photos, pendingUploads, maxCount } = uploads;
  const hasCover = uploads.purpose === 'venue';
  const isPrivate = uploads.purpose === 'evidence';

  const openSourceSheet = () => {
    Keyboard.dismiss();
    setIsSourceSheetOpen(true);
  };
  const clearSelection = () => setSelectedIndex(null);

  return (
    <Field
      label={label}
      hint={hint}
      error={uploads.hasFailedUploads ? t('failedUploadHelp') : error}
      counter={{ count: photos.length + pendingUploads.length, maxCount }}
    >
      <View className="flex-row gap-2">
        {uploads.remainingCount > 0 && <AddPhotoTile onPress={openSourceSheet} />}
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: spacing[2] }}
          onContentSizeChange={() => {
            if (uploads.isUploading) scrollViewRef.current?.scrollToEnd();
          }}
        >
          {photos.map((photo, index) => {
            const isCover = hasCover && index === 0;
            return (
              <PhotoTile
                key={photo.id}
                photo={photo}
                isPrivate={isPrivate}
                removeLabel={t('removePhotoAt', { position: index + 1 })}
                onRemove={() => uploads.removePhoto(photo)}
              >
                <Pressable
                  role="button"
                  aria-label={t(isCover ? 'coverPhotoAt' : 'photoAt', { position: index + 1 })}
                  onPress={() => setSelectedIndex(index)}
                  className="absolute inset-0 items-start justify-end p-1.5 active:bg-scrim/20"
                >
                  {isCover && (
                    <View className="rounded-full bg-primary px-2 py-0.5">
                      <Text variant="captionStrong" color="onPrimary">
                        {t('cover')}
                      </Text>
                    </View>
                  )}
                </Pressable>
              </PhotoTile>
            );
          })}
          {pendingUploads.map((upload) => (
            <PhotoTile
              key={upload.id}
              photo={{ url: upload.uri }}
              isPrivate={isPrivate}
              removeLabel={t('cancelUpload')}
              onRemove={() => uploads.removeUpload(upload)}
            >
              <UploadOverlay upload={upload} onRetry={() => uploads.retryUpload(upload)} />
            </PhotoTile>
          ))}
        </ScrollView>
      </View>
      <PhotoSourceSheet
        uploads={uploads}
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
      />
      {hasCover ? (
        <PhotoOrderSheet uploads={uploads} index={selectedIndex} onClose={clearSelection} />
      ) : (
        <PhotoViewer
          photos={photos}
          initialIndex={selectedIndex}
          isPrivate={isPrivate}
          onClose={clearSelection}
        />
      )}
    </Field>
  );
}
