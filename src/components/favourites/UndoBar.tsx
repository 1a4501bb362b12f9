import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { useBottomPadding } from '@/hooks/shared/useBottomPadding';
import { spacing } from '@/theme/dimensions';

const DISPLAY_DURATION_MS = 8000;

interface UndoBarProps {
  message: string;
  onUndo: () => void;
  onTimeout: () => void;
}

export function UndoBar({ message, onUndo, onTimeout }: UndoBarProps) {
  const { t } = useTranslation('favourites');
  const bottom = useBottomPadding({ hasTabBar: true }) - spacing[4];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onTimeout, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <View
      className="absolute inset-x-3 flex-row items-center rounded-card bg-brand-dark pl-4"
      style={{ bottom }}
    >
      <Text color="white" numberOfLines={2} className="flex-1 py-2">
        {message}
      </Text>
      <Pressable
        role="button"
        onPress={() => onUndo()}
        className="min-h-[52px] justify-center px-5 active:opacity-70"
      >
        <Text variant="labelLarge" color="white">
          {t('undo')}
        </Text>
      </Pressable>
    </View>
  );
}
