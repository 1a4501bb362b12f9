import { View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import type { StampCardPalette } from '@/theme/stampCard';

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
