import { useTranslation } from 'react-i18next';

import { DividedList } from '@/components/shared/DividedList';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

interface PhotoSourceSheetProps {
  uploads: PhotoUploads;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoSourceSheet({ uploads, isOpen, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation('photos');
  const { chooseFromLibrary, takePhoto } = usePhotoPicker(uploads);

  const closeAndRun = (pick: () => Promise<void>) => () => {
    onClose();
    void pick();
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('sourceTitle')}
      description={t(`audience.${uploads.purpose}`)}
    >
      <DividedList>
        <ListRow
          icon="images-outline"
          title={t('chooseFromLibrary')}
          onPress={closeAndRun(chooseFromLibrary)}
        />
        <ListRow icon="camera-outline" title={t('takePhoto')} onPress={closeAndRun(takePhoto)} />
      </DividedList>
    </Sheet>
  );
}
