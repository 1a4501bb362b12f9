import { useTranslation } from 'react-i18next';

import { SignInGate, type SignInGateProps } from '@/components/auth/SignInGate';

/** The server checks the reviewer role, and its refusal appears as the error state of `children`. */
export function ReviewerSignInGate(props: Omit<SignInGateProps, 'prompt'>) {
  const { t } = useTranslation('verification');
  return (
    <SignInGate
      {...props}
      prompt={{
        icon: 'shield-checkmark-outline',
        title: t('reviewerSignIn.title'),
        message: t('reviewerSignIn.message'),
      }}
    />
  );
}
