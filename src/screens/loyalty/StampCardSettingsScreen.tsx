import { useTranslation } from 'react-i18next';

import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { StampCardSkeleton } from '@/components/loyalty/StampCardSkeleton';
import { TemplateForm } from '@/components/loyalty/TemplateForm';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useStampCardSettings } from '@/hooks/loyalty/useStampCardSettings';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function StampCardSettingsScreen({ route }: RootScreenProps<'StampCardSettings'>) {
  const { t } = useTranslation('loyalty');
  const isSignedIn = useIsSignedIn();
  const query = useStampCardSettings(route.params.venueId);
  const header = <Header title={t('settings.title')} />;

  if (!isSignedIn) return <LoyaltySignInScreen title={t('settings.title')} audience="member" />;
  if (query.data) return <TemplateForm header={header} settings={query.data} />;

  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={<StampCardSkeleton />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}
