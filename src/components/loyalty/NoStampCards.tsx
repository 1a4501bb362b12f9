import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';

export function NoStampCards() {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="ticket-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('scanToStamp'), onPress: () => navigation.navigate('Scanner') }}
      secondaryAction={{
        label: t('list.findVenue'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}
