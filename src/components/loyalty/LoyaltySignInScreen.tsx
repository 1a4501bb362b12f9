import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/auth/SignInPrompt';
import { Header } from '@/components/shared/Header';
import { ScrollScreen } from '@/components/shared/ScrollScreen';

interface LoyaltySignInScreenProps {
  title: string;
  audience: 'diner' | 'member';
  isTab?: boolean;
}

export function LoyaltySignInScreen({ title, audience, isTab }: LoyaltySignInScreenProps) {
  const { t } = useTranslation('loyalty');
  return (
    <ScrollScreen
      header={<Header title={title} variant={isTab ? 'tab' : 'detail'} />}
      hasTabBar={isTab}
    >
      <SignInPrompt
        icon="ticket-outline"
        title={t(`signIn.${audience}.title`)}
        message={t(`signIn.${audience}.message`)}
      />
    </ScrollScreen>
  );
}
