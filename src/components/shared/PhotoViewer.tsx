import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { CarouselRef } from 'react-native-reanimated-carousel';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/dimensions';

import { IconButton } from './IconButton';
import { Photo, type PhotoSource } from './Photo';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoCounter } from './PhotoCounter';

interface PhotoViewerProps {
  photos: readonly PhotoSource[];
  /** The index of the photo to open, or null while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
  isPrivate?: boolean;
}

export function PhotoViewer({ initialIndex, ...viewerProps }: PhotoViewerProps) {
  return initialIndex === null ? null : (
    <PhotoViewerModal initialIndex={initialIndex} {...viewerProps} />
  );
}

function PhotoViewerModal({
  photos,
  initialIndex,
  onClose,
  isPrivate,
}: PhotoViewerProps & { initialIndex: number }) {
  const { t } = useTranslation('common');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const carouselRef = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.viewer')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <View className="flex-1 justify-center bg-black">
          <PhotoCarousel
            ref={carouselRef}
            photos={photos}
            width={width}
            height={height}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
            renderPhoto={(photo, photoIndex) => (
              <Photo
                photo={photo}
                size="full"
                contentFit="contain"
                isPrivate={isPrivate}
                label={t('photos.position', { position: photoIndex + 1, total: photos.length })}
                className="flex-1"
              />
            )}
          />
          <View className="absolute left-4" style={{ top: insets.top + spacing[3] }}>
            <IconButton
              icon="close"
              variant="surface"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {photos.length > 1 && (
            <View
              className="absolute inset-x-0 flex-row items-center justify-center gap-4"
              style={{ bottom: insets.bottom + spacing[4] }}
            >
              <IconButton
                icon="chevron-back"
                variant="surface"
                label={t('photos.previous')}
                disabled={index === 0}
                onPress={() => carouselRef.current?.prev()}
              />
              <PhotoCounter index={index} photoCount={photos.length} />
              <IconButton
                icon="chevron-forward"
                variant="surface"
                label={t('photos.next')}
                disabled={index === photos.length - 1}
                onPress={() => carouselRef.current?.next()}
              />
            </View>
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
