import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme/dimensions';
import { useThemeColors } from '@/theme/useThemeColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  footer?: ReactNode;
  /** When false, dragging is disabled and every other exit only calls `onClose`, which may confirm. */
  isDismissible?: boolean;
  /** Opens at full height, for content whose height changes while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  // A sheet is drawn above the navigator, so it would cover a screen that opens over its own.
  const isFocused = useIsFocused();
  // Unmounting a BottomSheetModal plays its closing animation.
  return isOpen && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  description,
  footer,
  isDismissible = true,
  isFullHeight = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation('common');
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => sheetRef.current?.present(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // `sheetRef` is null after unmounting, when the parent has already closed the sheet.
  const handleDismiss = () => {
    if (sheetRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing[3]}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      backgroundComponent={null}
      style={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
      }}
      handleComponent={SheetHandle}
      backdropComponent={(backdropProps) => (
        <BottomSheetBackdrop
          {...backdropProps}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          appearsOnIndex={0}
          disappearsOnIndex={-1}
          pressBehavior={0}
          onPress={onClose}
        />
      )}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-5 px-5"
          style={{ paddingBottom: insets.bottom + spacing[5] }}
        >
          <View>
            <View className="flex-row items-center gap-3">
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
            </View>
            {description ? (
              <Text color="textMuted" className="mt-1">
                {description}
              </Text>
            ) : null}
          </View>
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-11 rounded-full bg-border-strong/50" />
    </View>
  );
}
