import * as Linking from 'expo-linking';

import { i18n } from './i18n';
import { showErrorToast } from './toast';

/** Opens `url` in the app that handles it, and shows a toast if no app does. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18n.t('common:linkFailed'));
  }
}

/** Opens this app's page in the system settings, and shows a toast if that fails. */
export async function openAppSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showErrorToast(i18n.t('common:settingsFailed'));
  }
}
