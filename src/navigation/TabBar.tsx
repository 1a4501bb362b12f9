import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/shared/Icon';
import { spacing } from '@/theme/dimensions';
import { useShadows } from '@/theme/shadows';
import { useThemeColors } from '@/theme/useThemeColors';

import { TabBarItem } from './TabBarItem';

interface TabBarProps extends BottomTabBarProps {
  onScanPress: () => void;
}

export function TabBar({ state, descriptors, navigation, insets, onScanPress }: TabBarProps) {
  const { t } = useTranslation('common');
  const colors = useThemeColors();
  const shadows = useShadows();

  const items = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isSelected = state.index === index;
    const selectTab = () => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    return (
      <TabBarItem
        key={route.key}
        routeName={route.name}
        label={options?.title ?? route.name}
        badge={options?.tabBarBadge}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });
  const middleIndex = items.length / 2;

  return (
    // The top padding keeps the raised button inside its parent, where Android delivers touches.
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 px-3 pt-5"
      style={{ paddingBottom: Math.max(insets.bottom - spacing[2], spacing[2]) }}
    >
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        className="flex-row rounded-sheet bg-surface px-1"
        style={shadows.floating}
      >
        <View className="flex-1 flex-row">{items.slice(0, middleIndex)}</View>
        <View className="w-14" />
        <View className="flex-1 flex-row">{items.slice(middleIndex)}</View>
      </View>
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 items-center">
        <Pressable
          role="button"
          aria-label={t('tabBar.scan')}
          onPress={() => onScanPress()}
          className="rounded-full bg-surface p-1 active:opacity-80"
        >
          <View className="h-14 w-14 items-center justify-center rounded-full bg-primary">
            <Icon name="scan" size={26} color="onPrimary" />
          </View>
        </Pressable>
      </View>
    </View>
  );
}
