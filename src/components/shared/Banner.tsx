import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A full-width strip that reports a connection problem. */
export function Banner({ message }: { message: string }) {
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-accent-container px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} color="onAccentContainer" />
      <Text variant="captionStrong" color="onAccentContainer" className="shrink">
        {message}
      </Text>
    </View>
  );
}
