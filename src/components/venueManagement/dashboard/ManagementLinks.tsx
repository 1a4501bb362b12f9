import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeader } from '@/components/shared/SectionHeader';

const VENUE_LINKS = [
  { screen: 'MenuEditor', icon: 'restaurant-outline', titleKey: 'manage.menus' },
  { screen: 'StampCardSettings', icon: 'ticket-outline', titleKey: 'manage.stampCard' },
  { screen: 'Verification', icon: 'shield-checkmark-outline', titleKey: 'manage.verification' },
  { screen: 'SocialLinks', icon: 'share-social-outline', titleKey: 'manage.social' },
  { screen: 'VenueTeam', icon: 'people-outline', titleKey: 'manage.team' },
] as const;

export function ManagementLinks({ venueId }: { venueId: string }) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('manage.title')} />
      <ListGroup>
        <ListRow
          icon="storefront-outline"
          title={t('manage.details')}
          subtitle={t('manage.detailsDescription')}
          onPress={() => navigation.navigate('VenueEditor', { venueId })}
        />
        {VENUE_LINKS.map(({ screen, icon, titleKey }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(screen, { venueId })}
          />
        ))}
        <ListRow
          icon="book-outline"
          title={t('manage.guidance')}
          onPress={() => navigation.navigate('GuidanceHub')}
        />
      </ListGroup>
    </>
  );
}
