import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import type { UserRole } from '@/lib/api/generated';

interface ToolLinksProps {
  /** Empty while signed out. */
  roles: UserRole[];
}

/** The venue and reviewer tools that `roles` may open. */
export function ToolLinks({ roles }: ToolLinksProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isManager = roles.includes('manager');
  const isReviewer = roles.includes('reviewer');

  return (
    <ListGroup>
      <ListRow
        icon="storefront-outline"
        title={t('tools.venues')}
        subtitle={t(isManager ? 'tools.venuesManagerHint' : 'tools.venuesHint')}
        onPress={() => requireSignIn(() => navigation.navigate('MyVenues'))}
      />
      {(isManager || isReviewer) && (
        <ListRow
          icon="book-outline"
          title={t('tools.guidance')}
          subtitle={t('tools.guidanceHint')}
          onPress={() => navigation.navigate('GuidanceHub')}
        />
      )}
      {isReviewer && (
        <ListRow
          icon="shield-checkmark-outline"
          tone="accent"
          title={t('tools.applications')}
          subtitle={t('tools.applicationsHint')}
          onPress={() => navigation.navigate('ReviewerQueue')}
        />
      )}
      {isReviewer && (
        <ListRow
          icon="flag-outline"
          tone="accent"
          title={t('tools.reports')}
          subtitle={t('tools.reportsHint')}
          onPress={() => navigation.navigate('ReportQueue')}
        />
      )}
    </ListGroup>
  );
}
