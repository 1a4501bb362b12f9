import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Photo, type PhotoSource } from '@/components/shared/Photo';

interface PhotoTileProps {
  photo: PhotoSource;
  isPrivate: boolean;
  removeLabel: string;
  onRemove: () => void;
  /** Drawn over the photo and under the remove button. */
  children: ReactNode;
}

export function PhotoTile({ photo, isPrivate, removeLabel, onRemove, children }: PhotoTileProps) {
  return (
    <View className="h-24 w-24 overflow-hidden rounded-control">
      <Photo photo={photo} size="thumbnail" isPrivate={isPrivate} className="absolute inset-0" />
      {children}
      <Pressable
        role="button"
        aria-label={removeLabel}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-70"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
          <Icon name="close" size={16} color="white" />
        </View>
      </Pressable>
    </View>
  );
}
