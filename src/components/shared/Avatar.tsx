import { View } from 'react-native';

import { Icon } from './Icon';
import { Photo, type PhotoSource } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  photo?: PhotoSource | null;
  name: string | null | undefined;
  size?: number;
}

function getInitials(name: string): string {
  const firstLetters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return firstLetters.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

export function Avatar({ photo, name, size = 44 }: AvatarProps) {
  const initials = getInitials(name ?? '');
  const fallback = initials ? (
    <Text
      variant="heading"
      color="onPrimaryContainer"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {initials}
    </Text>
  ) : (
    <Icon name="person" size={size * 0.45} color="onPrimaryContainer" />
  );

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-primary-container"
      style={{ width: size, height: size }}
    >
      {photo ? <Photo photo={photo} size="thumbnail" className="h-full w-full" /> : fallback}
    </View>
  );
}
