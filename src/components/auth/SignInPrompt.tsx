import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import type { IconName } from '@/components/shared/Icon';
import { useIsSigningIn, useSignIn } from '@/hooks/auth/useSignIn';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The signed-out state of a screen. */
export function SignInPrompt(props: SignInPromptProps) {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const isLoading = useIsSigningIn();

  return (
    <EmptyState
      {...props}
      action={{ label: t('signIn'), onPress: () => void signIn(), isLoading }}
    />
  );
}
