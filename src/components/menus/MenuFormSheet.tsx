import { useState, type ReactNode } from 'react';

import { DiscardChangesDialog } from '@/components/shared/DiscardChangesDialog';
import { Sheet } from '@/components/shared/Sheet';
import { useIsSignedIn } from '@/stores/session';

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
  // The sheet would cover the sign-in prompt. Its form keeps the values while it is hidden.
  const isSignedIn = useIsSignedIn();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        isOpen={isSignedIn}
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
