import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LegalLinks } from '@/components/auth/LegalLinks';
import { WelcomeBenefits } from '@/components/auth/WelcomeBenefits';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useIsSigningIn, useSignIn } from '@/hooks/auth/useSignIn';
import type { RootScreenProps } from '@/lib/routeParams';
import { useHasSessionExpired, useSessionStore } from '@/stores/session';
import { spacing } from '@/theme/dimensions';

const MAX_COMPACT_HEIGHT = 700;

/** `useSessionNavigation` closes this screen after sign-in. */
export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const { bottom } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_HEIGHT;
  const signIn = useSignIn();
  const isSigningIn = useIsSigningIn();
  const hasSessionExpired = useHasSessionExpired();
  const markWelcomeSeen = useSessionStore((state) => state.markWelcomeSeen);

  const browseSignedOut = () => {
    markWelcomeSeen();
    navigation.popTo('Tabs', { screen: 'Discover' });
  };

  return (
    <View className="flex-1 bg-surface">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <WelcomeHero isCompact={isCompact} />
        <View
          className={clsx(
            '-mt-6 rounded-t-sheet bg-surface px-5',
            isCompact ? 'gap-3 pt-5' : 'gap-5 pt-8',
          )}
          style={{ paddingBottom: Math.max(bottom, spacing[2]) }}
        >
          <Text role="heading" variant={isCompact ? 'title' : 'display'} className="text-center">
            {t('welcome.title')}
          </Text>
          {hasSessionExpired ? (
            <Notice message={t('welcome.expired')} />
          ) : (
            <WelcomeBenefits isCompact={isCompact} />
          )}
          <View className="gap-2 pt-2">
            <Button label={t('signIn')} isLoading={isSigningIn} onPress={() => void signIn()} />
            <Button label={t('welcome.browse')} variant="neutral" onPress={browseSignedOut} />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
