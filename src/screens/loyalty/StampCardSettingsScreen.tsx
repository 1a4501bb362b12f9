import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/auth/SignInGate';
import { StampCardSkeleton } from '@/components/loyalty/StampCardSkeleton';
import { TemplateForm } from '@/components/loyalty/TemplateForm';
import { Header } from '@/components/shared/Header';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { useStampCardSettings } from '@/hooks/loyalty/useStampCardSettings';
import type { RootScreenProps } from '@/lib/routeParams';

export function StampCardSettingsScreen({ route }: RootScreenProps<'StampCardSettings'>) {
  const { t } = useTranslation('loyalty');
  const query = useStampCardSettings(route.params.venueId);
  const header = <Header title={t('settings.title')} />;

  return (
    <SignInGate
      title={t('settings.title')}
      prompt={{
        icon: 'ticket-outline',
        title: t('signIn.member.title'),
        message: t('signIn.member.message'),
      }}
      shouldStayMounted
    >
      <QueryScreen header={header} query={query} skeleton={<StampCardSkeleton />}>
        {(settings) => <TemplateForm header={header} settings={settings} />}
      </QueryScreen>
    </SignInGate>
  );
}
