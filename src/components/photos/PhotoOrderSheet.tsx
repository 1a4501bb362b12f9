import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/shared/DividedList';
import { ListRow } from '@/components/shared/ListRow';
import { Photo } from '@/components/shared/Photo';
import { Sheet } from '@/components/shared/Sheet';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

interface PhotoOrderSheetProps {
  uploads: PhotoUploads;
  /** The index of the photo to move, or null while the sheet is closed. */
  index: number | null;
  onClose: () => void;
}

export function PhotoOrderSheet({ uploads, index, onClose }: PhotoOrderSheetProps) {
  const { t } = useTranslation(['photos', 'common']);
  const photo = index === null ? undefined : uploads.photos[index];
  if (index === null || !photo) return null;

  const total = uploads.photos.length;
  const moveTo = (targetIndex: number) => {
    uploads.movePhoto(photo, targetIndex);
    onClose();
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('common:photos.position', { position: index + 1, total })}
      description={index === 0 ? t('coverHelp') : undefined}
    >
      <Photo photo={photo} className="aspect-video rounded-card" />
      <DividedList>
        {index > 0 && (
          <ListRow icon="star-outline" title={t('makeCover')} onPress={() => moveTo(0)} />
        )}
        {index > 1 && (
          <ListRow icon="arrow-back" title={t('moveEarlier')} onPress={() => moveTo(index - 1)} />
        )}
        {index < total - 1 && (
          <ListRow icon="arrow-forward" title={t('moveLater')} onPress={() => moveTo(index + 1)} />
        )}
      </DividedList>
    </Sheet>
  );
}
