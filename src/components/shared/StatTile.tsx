import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { toneStyles, type Tone } from '@/theme/tones';

import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
}

const TILE_CLASS_NAME = 'flex-1 justify-between gap-1 rounded-control bg-surface-muted p-3';

export function StatTile({ label, value, tone = 'primary', onPress }: StatTileProps) {
  const accessibleName = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Text variant="headline" color={toneStyles[tone].color}>
        {value}
      </Text>
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={clsx(TILE_CLASS_NAME, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} className={TILE_CLASS_NAME}>
      {content}
    </View>
  );
}
