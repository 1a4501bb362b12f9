import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';

export function AddPhotoTile({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('photos');
  return (
    <Pressable
      role="button"
      aria-label={t('addPhoto')}
      onPress={onPress}
      className="min-h-24 w-24 items-center justify-center gap-1 rounded-control border-2 border-dashed border-primary/50 bg-surface p-1 active:opacity-70"
    >
      <Icon name="camera-outline" size={26} color="primary" />
      <Text variant="captionStrong" color="primary" className="text-center">
        {t('addPhoto')}
      </Text>
    </Pressable>
  );
}
