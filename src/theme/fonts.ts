import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { Epilogue_700Bold } from '@expo-google-fonts/epilogue/700Bold';
import { Epilogue_800ExtraBold } from '@expo-google-fonts/epilogue/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once loading has finished. After a failure the app renders with system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.heading]: Epilogue_700Bold,
    [fontFamilies.headingHeavy]: Epilogue_800ExtraBold,
    [fontFamilies.body]: BeVietnamPro_400Regular,
    [fontFamilies.bodyStrong]: BeVietnamPro_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
