import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { StampCardPalette } from '@/theme/stampCard';

interface TicketProps {
  palette: StampCardPalette;
  /** The content below the perforation. */
  stub: ReactNode;
  children: ReactNode;
}

/** A card with a tear-off stub. Its notches have the page's colour, so it sits directly on the page. */
export function Ticket({ palette, stub, children }: TicketProps) {
  return (
    <View className="overflow-hidden rounded-sheet">
      <View style={{ backgroundColor: palette.paper }}>{children}</View>
      <View className="gap-3 px-5 py-3.5" style={{ backgroundColor: palette.stub }}>
        <Perforation color={palette.paper} />
        {stub}
      </View>
    </View>
  );
}

function Perforation({ color }: { color: string }) {
  return (
    <View
      aria-hidden
      className="absolute -left-2.5 -right-2.5 -top-2.5 flex-row items-center gap-1.5"
    >
      <View className="h-5 w-5 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={6}>
          <Line
            x1={3}
            x2="100%"
            y1={3}
            y2={3}
            stroke={color}
            strokeWidth={5}
            strokeDasharray="0.1 11"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View className="h-5 w-5 rounded-full bg-background" />
    </View>
  );
}
