import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LogoMark } from '@/components/shared/LogoMark';
import { Text } from '@/components/shared/Text';
import { useThemeColors } from '@/theme/useThemeColors';

const WATERMARK_SIZE = 280;

interface WelcomeHeroProps {
  /** Puts the mark beside the name, to leave a short screen room for the panel. */
  isCompact: boolean;
}

export function WelcomeHero({ isCompact }: WelcomeHeroProps) {
  const { t } = useTranslation('common');
  const colors = useThemeColors();
  const { top } = useSafeAreaInsets();

  return (
    <View className="grow justify-center overflow-hidden pb-6" style={{ paddingTop: top }}>
      <LinearGradient
        colors={[colors.primaryContainer, colors.accentContainer]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -bottom-12 -left-24 rotate-12 opacity-10">
        <LogoMark size={WATERMARK_SIZE} />
      </View>
      <View className="absolute -right-28 -top-6 -rotate-12 opacity-10">
        <LogoMark size={WATERMARK_SIZE} color="accent" />
      </View>
      <View className={clsx('items-center justify-center gap-3 py-4', isCompact && 'flex-row')}>
        <View className={clsx('bg-brand', isCompact ? 'rounded-control p-2' : 'rounded-sheet p-4')}>
          <LogoMark size={isCompact ? 32 : 72} color="white" />
        </View>
        <Text variant="display" color="onPrimaryContainer">
          {t('appName')}
        </Text>
      </View>
    </View>
  );
}
