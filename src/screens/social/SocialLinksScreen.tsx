import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Header } from '@/components/shared/Header';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { SkeletonList } from '@/components/shared/SkeletonList';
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

  if (!isSignedIn) {
    return (
      <ScrollScreen header={header}>
        <SignInPrompt
          icon="share-social-outline"
          title={t('signedOut.title')}
          message={t('signedOut.message')}
        />
      </ScrollScreen>
    );
  }

  if (!query.data) {
    return (
      <ScrollScreen header={header}>
        <QueryView query={query} skeleton={<SkeletonList variant="form" />}>
          {() => null}
        </QueryView>
      </ScrollScreen>
    );
  }

  const { metaConnection, isMetaSyncAvailable } = query.data;
  return (
    <SocialLinksForm venueId={venueId} settings={query.data} header={header}>
      {metaConnection && (
        <MetaConnectionCard venueId={venueId} connection={metaConnection} {...loginProps} />
      )}
      {!metaConnection && isMetaSyncAvailable && <MetaConnectCard {...loginProps} />}
      {connectCode ? (
        <MetaPageSheet
          venueId={venueId}
          connectCode={connectCode}
          connectedPageId={metaConnection?.pageId}
          onLogIn={loginProps.onLogIn}
          onClose={() => navigation.setParams({ connectCode: undefined })}
        />
      ) : null}
    </SocialLinksForm>
  );
}
