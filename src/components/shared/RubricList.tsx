import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RUBRIC_SCORES } from '@/lib/venueAttributes';

import { Text } from './Text';

export function RubricList() {
  const { t } = useTranslation('common');
  return (
    <View className="gap-2">
      {RUBRIC_SCORES.map((score) => (
        <View key={score} accessible className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-chip bg-primary-container">
            <Text variant="label" color="onPrimaryContainer">
              {score}
            </Text>
          </View>
          <Text color="textSecondary" className="flex-1">
            {t(`rubric.${score}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
