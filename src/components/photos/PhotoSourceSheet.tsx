import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/shared/Dialog';
import { DividedList } from '@/components/shared/DividedList';
import { ListRow } from '@/components/shared/ListRow';
import { Sheet } from '@/components/shared/Sheet';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { openAppSettings } from '@/lib/openUrl';

interface PhotoSourceSheetProps {
  uploads: PhotoUploads;
  isOpen: boolean;
  onClose: () => void;
}

export function PhotoSourceSheet({ uploads, isOpen, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation(['photos', 'common']);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const { chooseFromLibrary, takePhoto } = usePhotoPicker(uploads, () => setIsCameraRefused(true));

  const closeAndRun = (pick: () => Promise<void>) => () => {
    onClose();
    void pick();
  };

  const closeDialogAndOpenSettings = () => {
    setIsCameraRefused(false);
    void openAppSettings();
  };

  return (
    <>
      {' '}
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
      <Dialog
        isOpen={isCameraRefused}
        onClose={() => setIsCameraRefused(false)}
        icon="camera-outline"
        title={t('cameraDenied')}
        message={t('cameraDeniedHelp')}
        confirmLabel={t('common:actions.openSettings')}
        onConfirm={closeDialogAndOpenSettings}
      />
    </>
  );
}
