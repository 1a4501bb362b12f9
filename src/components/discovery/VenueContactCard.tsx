import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import type { VenueDetail } from '@/lib/api/generated';
import { openUrl } from '@/lib/openUrl';
import { SOCIAL_PLATFORM_ICONS } from '@/lib/venueAttributes';
import { buildPhoneUrl, formatDisplayUrl } from '@/lib/venueLinks';

export function VenueContactCard({
  venue: { phone, website, socialLinks },
}: {
  venue: VenueDetail;
}) {
  const { t } = useTranslation(['discovery', 'common']);
  if (!phone && !website && socialLinks.length === 0) return null;

  return (
    <ListGroup>
      {phone ? (
        <ListRow
          role="link"
          icon="call-outline"
          title={t('detail.call')}
          subtitle={phone}
          onPress={() => void openUrl(buildPhoneUrl(phone))}
        />
      ) : null}
      {website ? (
        <ListRow
          role="link"
          icon="globe-outline"
          title={t('detail.website')}
          subtitle={formatDisplayUrl(website)}
          onPress={() => void openUrl(website)}
        />
      ) : null}
      {socialLinks.map(({ platform, url }) => (
        <ListRow
          key={platform}
          role="link"
          icon={SOCIAL_PLATFORM_ICONS[platform]}
          title={t(`common:socialPlatforms.${platform}`)}
          subtitle={formatDisplayUrl(url)}
          onPress={() => void openUrl(url)}
        />
      ))}
    </ListGroup>
  );
}
