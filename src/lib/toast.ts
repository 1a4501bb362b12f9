import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

function showToast(
  variant: 'success' | 'error' | 'info',
  message: string,
  description?: string,
): void {
  // The message is the toast ID, so a repeated message updates the visible toast.
  toast[variant](message, { id: message, description });
  // The toast is a live region, which TalkBack announces and VoiceOver ignores.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility([message, description].filter(Boolean).join('. '));
  }
}

export function showSuccessToast(message: string, description?: string): void {
  showToast('success', message, description);
}

export function showErrorToast(message: string, description?: string): void {
  showToast('error', message, description);
}

export function showInfoToast(message: string, description?: string): void {
  showToast('info', message, description);
}
