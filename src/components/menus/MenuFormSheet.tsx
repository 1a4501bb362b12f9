import { useState, type ReactNode } from 'react';

import { DiscardChangesDialog } from '@/components/shared/DiscardChangesDialog';
import { Sheet } from '@/components/shared/Sheet';

interface MenuFormSheetProps {
  title: string;
  description?: string;
  isFullHeight?: boolean;
  hasChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that asks for confirmation before it closes with unsaved changes. */
export function MenuFormSheet({ hasChanges, onClose, ...sheetProps }: MenuFormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        isOpen
        isDismissible={!hasChanges}
        onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      />
      <DiscardChangesDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}
