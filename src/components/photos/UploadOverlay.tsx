import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Text } from '@/components/shared/Text';
import type { PendingUpload } from '@/hooks/photos/usePhotoUploads';

interface UploadOverlayProps {
  upload: PendingUpload;
  onRetry: () => void;
}

/** Covers a photo with its upload's progress, or with a retry button after a failure. */
export function UploadOverlay({ upload, onRetry }: UploadOverlayProps) {
  const { t } = useTranslation('photos');

  if (!upload.hasFailed) {
    return (
      <View className="absolute inset-0 justify-center gap-1 bg-scrim/60 px-4">
        <Text aria-hidden variant="captionStrong" color="white" className="text-center">
          {`${Math.round(upload.progress * 100)}%`}
        </Text>
        <ProgressBar value={upload.progress} label={t('uploading')} />
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t('retryUpload')}
      onPress={onRetry}
      className="absolute inset-0 items-center justify-center gap-0.5 bg-scrim/70 pt-3 active:opacity-80"
    >
      <View className="h-8 w-8 items-center justify-center rounded-full bg-error">
        <Icon name="refresh" size={18} color="onError" />
      </View>
      <Text variant="captionStrong" color="white">
        {t('retry')}
      </Text>
    </Pressable>
  );
}
