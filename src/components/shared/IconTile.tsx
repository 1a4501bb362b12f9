import { clsx } from 'clsx';
import { View } from 'react-native';

import { toneStyles, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';

const SIZES = {
  small: { className: 'h-9 w-9 rounded-chip', iconSize: 18 },
  medium: { className: 'h-12 w-12 rounded-control', iconSize: 22 },
  large: { className: 'h-16 w-16 rounded-card', iconSize: 30 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps) {
  const { containerClassName, onContainerColor } = toneStyles[tone];
  return (
    <View
      className={clsx('items-center justify-center', SIZES[size].className, containerClassName)}
    >
      <Icon name={icon} size={SIZES[size].iconSize} color={onContainerColor} />
    </View>
  );
}
