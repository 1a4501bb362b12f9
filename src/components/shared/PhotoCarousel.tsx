import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { PhotoSource } from './Photo';

interface PhotoCarouselProps {
  photos: readonly PhotoSource[];
  width: number;
  height: number;
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: PhotoSource, index: number) => ReactElement;
  ref?: Ref<CarouselRef>;
}

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export function PhotoCarousel({
  photos,
  width,
  height,
  initialIndex,
  onIndexChange,
  renderPhoto,
  ref,
}: PhotoCarouselProps) {
  return (
    <Carousel
      ref={ref}
      data={[...photos]}
      defaultIndex={initialIndex}
      loop={false}
      scrollEnabled={photos.length > 1}
      renderWindowSize={3}
      itemSize={width}
      style={{ width, height }}
      onConfigurePanGesture={configurePanGesture}
      onSnapToItem={onIndexChange}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
    />
  );
}
