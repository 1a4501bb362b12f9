import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { LOGO_PATHS } from '@/theme/logo';
import { useThemeColors } from '@/theme/useThemeColors';

interface LogoMarkProps {
  size: number;
  color?: ColorName;
}

/** The fern frond that is also a fork. It is the logo and the loyalty stamp. */
export function LogoMark({ size, color = 'primary' }: LogoMarkProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {LOGO_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors[color]} />
        ))}
      </Svg>
    </View>
  );
}
