import { useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { spacing } from '@/theme/dimensions';

import { ActionBar } from './ActionBar';
import { Screen } from './Screen';

interface FormScreenProps {
  header?: ReactNode;
  /** Buttons for the action bar, which stays above the keyboard. */
  actions?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function FormScreen({ header, actions, scrollRef, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const footer = actions ? (
    // The keyboard covers the bottom safe area, so the offset removes that padding while it is open.
    <KeyboardStickyView
      offset={{ opened: Math.max(insets.bottom - spacing[3], 0) }}
      onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
    >
      <ActionBar>{actions}</ActionBar>
    </KeyboardStickyView>
  ) : null;

  return (
    <Screen header={header} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={actionBarHeight + spacing[12]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing[5],
          padding: spacing[5],
          paddingBottom: actions ? spacing[8] : bottomPadding,
        }}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
