import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { StampCardPalette } from '@/theme/stampCard';

interface StampCardStubProps {
  palette: StampCardPalette;
  children: ReactNode;
}

/** The tear-off part of a card, under a perforation between two notches. */
export function StampCardStub({ palette, children }: StampCardStubProps) {
  return (
    <View className="gap-3 px-5 py-3.5" style={{ backgroundColor: palette.stub }}>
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
              stroke={palette.paper}
              strokeWidth={5}
              strokeDasharray="0.1 11"
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <View className="h-5 w-5 rounded-full bg-background" />
      </View>
      {children}
    </View>
  );
}

interface StubLabelProps {
  palette: StampCardPalette;
  icon: IconName;
  title: string;
  detail?: string;
  hasChevron?: boolean;
}

export function StubLabel({ palette, icon, title, detail, hasChevron }: StubLabelProps) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} color={palette.onStub} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="labelLarge" color={palette.onStub}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color={palette.onStub}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color={palette.onStub} />}
    </View>
  );
}
