import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountLinks } from '@/components/account/AccountLinks';
import { IdentityCard } from '@/components/account/IdentityCard';
import { ToolLinks } from '@/components/account/ToolLinks';
import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Card } from '@/components/shared/Card';
import { Header } from '@/components/shared/Header';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { QueryView } from '@/components/shared/QueryView';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useProfileQuery } from '@/hooks/auth/useCurrentUser';
import { useIsSignedIn } from '@/stores/session';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const query = useProfileQuery();
  const { refetch } = query;

  // Roles change on other screens, for example when the user creates or leaves a venue.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) void refetch({ cancelRefetch: false });
    }, [isSignedIn, refetch]),
  );

  return (
    <ScrollScreen
      header={<Header variant="tab" title={t('profile.title')} />}
      hasTabBar
      onRefresh={isSignedIn ? refetch : undefined}
    >
      {isSignedIn ? (
        <QueryView query={query}>
          {(profile) => (
            <>
              <IdentityCard profile={profile} />
              <ToolLinks roles={profile.roles} />
              <AccountLinks email={profile.email} />
            </>
          )}
        </QueryView>
      ) : (
        <>
          <Card padding="none">
            <SignInPrompt
              icon="person-outline"
              title={t('signedOut.title')}
              message={t('signedOut.message')}
            />
          </Card>
          <ToolLinks roles={[]} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="information-circle-outline"
          tone="neutral"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
