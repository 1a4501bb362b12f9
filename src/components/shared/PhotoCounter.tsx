import { View } from 'react-native';

import { Text } from './Text';

interface PhotoCounterProps {
  index: number;
  photoCount: number;
}

export function PhotoCounter({ index, photoCount }: PhotoCounterProps) {
  return (
    <View className="rounded-full bg-scrim/60 px-3 py-1">
      <Text aria-live="polite" variant="captionStrong" color="white">
        {`${index + 1} / ${photoCount}`}
      </Text>
    </View>
  );
}
