import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Text } from '@/components/shared/Text';
import { lightColors } from '@/theme/colors';
import { spacing } from '@/theme/dimensions';

interface CameraOverlayProps {
  title: string;
  hint: string;
  isSubmitting: boolean;
  onEnterCode: () => void;
}

export function CameraOverlay({ title, hint, isSubmitting, onEnterCode }: CameraOverlayProps) {
  const { t } = useTranslation(['loyalty', 'common']);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 gap-4 bg-scrim/20 px-4"
      style={{ paddingTop: insets.top + spacing[3], paddingBottom: insets.bottom + spacing[4] }}
    >
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
        <View className="mr-14 flex-1 items-center">
          <View className="rounded-full bg-scrim/50 px-4 py-2.5">
            <Text role="heading" variant="subheading" color="white" className="text-center">
              {title}
            </Text>
          </View>
        </View>
      </View>
      <View className="flex-1 items-center justify-center gap-5">
        <View className="h-60 w-60 shrink items-center justify-center rounded-sheet border-[3px] border-brand-light">
          {isSubmitting && (
            <ActivityIndicator
              size="large"
              color={lightColors.white}
              aria-label={t('codeEntry.checking')}
            />
          )}
        </View>
        <View className="max-w-72 rounded-control bg-scrim/60 px-4 py-2.5">
          <Text aria-live="polite" color="white" className="text-center">
            {hint}
          </Text>
        </View>
      </View>
      <Button
        icon="keypad-outline"
        variant="neutral"
        label={t('codeEntry.open')}
        onPress={onEnterCode}
      />
    </View>
  );
}
