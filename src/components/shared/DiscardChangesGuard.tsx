import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';

import { DiscardChangesDialog } from './DiscardChangesDialog';

export interface DiscardChangesGuardHandle {
  /** Skips the confirmation for the next navigation. Call it after a successful save. */
  allowLeaving: () => void;
}

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  ref?: Ref<DiscardChangesGuardHandle>;
}

/** Asks for confirmation before the back button or gesture removes a screen with unsaved changes. */
export function DiscardChangesGuard({ hasChanges, ref }: DiscardChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  useImperativeHandle(ref, () => ({
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  }));

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // The stack is reset when the user changes, and the next user must not inherit the form.
    if (isLeavingAllowedRef.current || action.type === 'RESET') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const discardChanges = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return (
    <DiscardChangesDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDiscard={discardChanges}
    />
  );
}
