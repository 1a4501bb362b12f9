import { Toaster } from 'sonner-native';

import { radii, spacing } from '@/theme/dimensions';
import { typography } from '@/theme/typography';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon } from './Icon';

const TOAST_DURATION_MS = 5000;

const ICONS = {
  success: <Icon name="checkmark-circle" color="white" />,
  error: <Icon name="alert-circle" color="white" />,
  info: <Icon name="information-circle" color="white" />,
};

/** Displays the toasts of `lib/toast`. Mount it once, above every screen. */
export function ToastHost() {
  const colors = useThemeColors();
  return (
    <Toaster
      position="top-center"
      duration={TOAST_DURATION_MS}
      visibleToasts={2}
      autoWiggleOnUpdate="always"
      icons={ICONS}
      toastOptions={{
        style: {
          backgroundColor: colors.brandDark,
          borderRadius: radii.card,
          marginHorizontal: spacing[3],
        },
        error: { backgroundColor: colors.errorDark },
        toastContentStyle: { gap: spacing[3] },
        titleStyle: { ...typography.label, fontWeight: 'normal', color: colors.white },
        descriptionStyle: { ...typography.body, color: colors.white },
      }}
    />
  );
}
