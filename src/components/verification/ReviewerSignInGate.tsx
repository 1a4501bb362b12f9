import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { useIsSignedIn } from '@/stores/session';

/** The server checks the reviewer role, and its refusal appears as the error state of `children`. */
export function ReviewerSignInGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('verification');
  if (useIsSignedIn()) return children;

  return (
    <SignInPrompt
      icon="shield-checkmark-outline"
      title={t('reviewerSignIn.title')}
      message={t('reviewerSignIn.message')}
    />
  );
}
