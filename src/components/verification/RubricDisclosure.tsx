import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { RubricList } from '@/components/shared/RubricList';
import { Text } from '@/components/shared/Text';

export function RubricDisclosure() {
  const { t } = useTranslation('verification');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="-mb-3 border-t border-border">
      <Pressable
        role="button"
        aria-label={t('rubric')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center justify-between gap-3 active:opacity-70"
      >
        <Text variant="label" color="primary" className="shrink">
          {t('rubric')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Pressable>
      {isExpanded && (
        <View className="pb-3">
          <RubricList />
        </View>
      )}
    </View>
  );
}
