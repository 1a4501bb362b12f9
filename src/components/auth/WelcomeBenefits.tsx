import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/shared/IconTile';
import { Text } from '@/components/shared/Text';

const BENEFITS = [
  { name: 'discover', icon: 'leaf-outline', tone: 'primary' },
  { name: 'stamps', icon: 'gift-outline', tone: 'accent' },
  { name: 'venues', icon: 'storefront-outline', tone: 'primary' },
] as const;

interface WelcomeBenefitsProps {
  isCompact: boolean;
}

export function WelcomeBenefits({ isCompact }: WelcomeBenefitsProps) {
  const { t } = useTranslation('auth');

  return BENEFITS.map(({ name, icon, tone }) => (
    <View key={name} className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} size={isCompact ? 'small' : 'medium'} />
      <View className="flex-1">
        <Text variant={isCompact ? 'label' : 'subheading'}>
          {t(`welcome.benefits.${name}.title`)}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} color="textMuted">
          {t(`welcome.benefits.${name}.message`)}
        </Text>
      </View>
    </View>
  ));
}
