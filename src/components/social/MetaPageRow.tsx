import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { MetaPageOption } from '@/lib/api/generated';

interface MetaPageRowProps {
  page: MetaPageOption;
  isSelected: boolean;
  onPress: () => void;
}

export function MetaPageRow({ page, isSelected, onPress }: MetaPageRowProps) {
  const { t } = useTranslation('social');
  const color = isSelected ? 'onPrimaryContainer' : 'text';
  const selectionIcon = isSelected ? 'checkmark-circle' : 'ellipse-outline';

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={!page.isConnectable}
      onPress={onPress}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-control px-4 py-3 active:opacity-70',
        isSelected ? 'bg-primary-container' : 'bg-surface-muted',
      )}
    >
      <View className="flex-1">
        <Text variant="labelLarge" color={color}>
          {page.name}
        </Text>
        {!page.isConnectable && (
          <Text variant="caption" color="textMuted">
            {t('pages.notConnectable')}
          </Text>
        )}
      </View>
      <Icon
        name={page.isConnectable ? selectionIcon : 'lock-closed-outline'}
        size={24}
        color={isSelected ? color : 'textMuted'}
      />
    </Pressable>
  );
}
