import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { UploadOverlay } from './UploadOverlay';

const AVATAR_SIZE = 96;

interface AvatarPickerProps {
  /** Uploads with a `maxCount` of 1. */
  uploads: PhotoUploads;
  /** Gives the initials that show when there is no photo. */
  name: string | null | undefined;
}

export function AvatarPicker({ uploads, name }: AvatarPickerProps) {
  const { t } = useTranslation('photos');
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [photo] = uploads.photos;
  const [upload] = uploads.pendingUploads;

  const openSourceSheet = () => {
    Keyboard.dismiss();
    setIsSourceSheetOpen(true);
  };

  if (upload) {
    return (
      <View className="items-center gap-1">
        <View className="overflow-hidden rounded-full">
          <Avatar photo={{ url: upload.uri }} name={name} size={AVATAR_SIZE} />
          <UploadOverlay upload={upload} onRetry={() => uploads.retryUpload(upload)} />
        </View>
        <Button
          variant="text"
          size="small"
          label={t('cancelUpload')}
          onPress={() => uploads.removeUpload(upload)}
        />
      </View>
    );
  }

  return (
    <View className="items-center gap-1">
      <Pressable
        role="button"
        aria-label={t(photo ? 'changePhoto' : 'addPhoto')}
        onPress={openSourceSheet}
        className="active:opacity-70"
      >
        <Avatar photo={photo} name={name} size={AVATAR_SIZE} />
        <View className="absolute -bottom-1 -right-1 h-9 w-9 items-center justify-center rounded-full border-2 border-background bg-primary">
          <Icon name="camera" size={18} color="onPrimary" />
        </View>
      </Pressable>
      {photo && (
        <Button
          variant="text"
          size="small"
          label={t('removePhoto')}
          onPress={() => uploads.removePhoto(photo)}
        />
      )}
      <PhotoSourceSheet
        uploads={uploads}
        isOpen={isSourceSheetOpen}
        onClose={() => setIsSourceSheetOpen(false)}
      />
    </View>
  );
}
