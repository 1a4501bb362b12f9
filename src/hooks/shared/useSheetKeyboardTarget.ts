import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { FocusEvent } from 'react-native';

/**
 * Returns a focus handler that makes an enclosing sheet rise above the keyboard. This is the
 * library's integration point for a custom text input. Outside a sheet the handler has no effect.
 */
export function useSheetKeyboardTarget(): (event: FocusEvent) => void {
  const sheet = useBottomSheetInternal(true);
  return ({ nativeEvent: { target } }) =>
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
}
