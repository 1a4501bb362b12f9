import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { DisplayService } from '../types';

const KEEP_AWAKE_TAG = 'fernfork';

// iOS has no per-app brightness, so the previous value must be written back.
let previousBrightness: Promise<number> | null = null;

async function raiseBrightness(): Promise<void> {
  previousBrightness ??= Brightness.getBrightnessAsync();
  await previousBrightness;
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  if (!previousBrightness) return;
  const pendingBrightness = previousBrightness;
  previousBrightness = null;
  const brightness = await pendingBrightness;
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(brightness));
}

export const display: DisplayService = {
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  setFullBrightness: (isEnabled) => (isEnabled ? raiseBrightness() : restoreBrightness()),
};
