import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/auth/SignInGate';
import { Header } from '@/components/shared/Header';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { MetaConnectCard } from '@/components/social/MetaConnectCard';
import { MetaConnectionCard } from '@/components/social/MetaConnectionCard';
import { MetaPageSheet } from '@/components/social/MetaPageSheet';
import { SocialLinksForm } from '@/components/social/SocialLinksForm';
import { useMetaLogin } from '@/hooks/social/useMetaLogin';
import { useSocialLinks } from '@/hooks/social/useSocialLinks';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function SocialLinksScreen({ route, navigation }: RootScreenProps<'SocialLinks'>) {
  const { venueId, connectCode } = route.params;
  const { t } = useTranslation('social');
  const isSignedIn = useIsSignedIn();
  const query = useSocialLinks(venueId);
  const login = useMetaLogin(venueId);
  const loginProps = { isLoggingIn: login.isPending, onLogIn: () => login.mutate() };
  const header = <Header title={t('title')} />;

  return (
    <SignInGate
      title={t('title')}
      prompt={{
        icon: 'share-social-outline',
        title: t('signedOut.title'),
        message: t('signedOut.message'),
      }}
      shouldStayMounted
    >
      <QueryScreen header={header} query={query}>
        {(settings) => (
          <SocialLinksForm venueId={venueId} settings={settings} header={header}>
            {settings.metaConnection ? (
              <MetaConnectionCard
                venueId={venueId}
                connection={settings.metaConnection}
                {...loginProps}
              />
            ) : (
              settings.isMetaSyncAvailable && <MetaConnectCard {...loginProps} />
            )}
            {connectCode && isSignedIn ? (
              <MetaPageSheet
                venueId={venueId}
                connectCode={connectCode}
                connectedPageId={settings.metaConnection?.pageId}
                onLogIn={loginProps.onLogIn}
                onClose={() => navigation.setParams({ connectCode: undefined })}
              />
            ) : null}
          </SocialLinksForm>
        )}
      </QueryScreen>
    </SignInGate>
  );
}
