import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';

const REMOVE_THRESHOLD_POINTS = 90;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` when the row is swiped to the left. The row must also offer a button for it. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const { t } = useTranslation('common');
  const [isDragging, setIsDragging] = useState(false);

  const renderPanel = () => (
    <View aria-hidden className="flex-1 items-end justify-center rounded-card bg-error">
      <View className="w-24 items-center gap-1">
        <Icon name="trash-outline" size={22} color="onError" />
        <Text variant="captionStrong" color="onError">
          {t('actions.remove')}
        </Text>
      </View>
    </View>
  );

  return (
    <ReanimatedSwipeable
      testID="swipe-to-remove"
      renderRightActions={renderPanel}
      rightThreshold={REMOVE_THRESHOLD_POINTS}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableWillClose={() => setIsDragging(false)}
      onSwipeableWillOpen={onRemove}
    >
      {/* The end of a drag must not count as a press on the row. */}
      <View pointerEvents={isDragging ? 'none' : 'auto'}>{children}</View>
    </ReanimatedSwipeable>
  );
}
