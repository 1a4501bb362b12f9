import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { spacing } from '@/theme/dimensions';

import { AreaForm } from './AreaForm';

/** Keeps about three suggestions visible between the field and the keyboard. */
const SUGGESTION_CLEARANCE = 190;

export function AreaPrompt() {
  const { t } = useTranslation('discovery');
  const paddingBottom = useBottomPadding({ hasTabBar: true });

  return (
    <KeyboardAwareScrollView
      bottomOffset={SUGGESTION_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: spacing[6], padding: spacing[5], paddingBottom }}
    >
      <View className="items-center gap-2 pt-4">
        <IconTile icon="location-outline" size="large" />
        <Text role="heading" variant="headline" className="mt-3 text-center">
          {t('area.promptTitle')}
        </Text>
        <Text color="textMuted" className="max-w-80 text-center">
          {t('area.promptMessage')}
        </Text>
      </View>
      <AreaForm />
    </KeyboardAwareScrollView>
  );
}
