import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';

const TAB_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Discover: { selected: 'compass', unselected: 'compass-outline' },
  Favourites: { selected: 'heart', unselected: 'heart-outline' },
  StampCards: { selected: 'ticket', unselected: 'ticket-outline' },
  Profile: { selected: 'person', unselected: 'person-outline' },
};

interface TabBarItemProps {
  routeName: string;
  label: string;
  /** The number of rewards waiting. */
  badge?: number | string;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ routeName, label, badge, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation('common');
  const color = isSelected ? 'primary' : 'textMuted';
  const icon = TAB_ICONS[routeName]?.[isSelected ? 'selected' : 'unselected'];

  return (
    <Pressable
      role="tab"
      aria-label={badge ? t('tabBar.labelWithBadge', { label, count: Number(badge) }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-[60px] min-w-11 shrink grow items-center justify-center gap-0.5 py-1.5 active:opacity-70"
    >
      <View>
        {icon && <Icon name={icon} size={23} color={color} />}
        {badge ? (
          <View className="absolute -top-1.5 left-3.5 min-w-[18px] items-center rounded-full bg-accent px-1 py-0.5">
            <Text variant="tabLabel" color="onAccent" allowFontScaling={false} numberOfLines={1}>
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
