import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';

const BENEFITS = [
  { key: 'details', icon: 'sync-outline' },
  { key: 'edits', icon: 'create-outline' },
  { key: 'readOnly', icon: 'lock-closed-outline' },
] as const;

interface MetaConnectCardProps {
  isLoggingIn: boolean;
  onLogIn: () => void;
}

export function MetaConnectCard({ isLoggingIn, onLogIn }: MetaConnectCardProps) {
  const { t } = useTranslation('social');

  return (
    <InfoCard icon="logo-facebook" title={t('connect.title')} subtitle={t('connect.subtitle')}>
      <View className="gap-3">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row gap-3">
            <Icon name={icon} color="primary" />
            <Text color="textSecondary" className="flex-1">
              {t(`connect.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <Button label={t('connect.action')} onPress={onLogIn} isLoading={isLoggingIn} />
    </InfoCard>
  );
}
