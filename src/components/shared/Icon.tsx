import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useThemeColors } from '@/theme/useThemeColors';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
