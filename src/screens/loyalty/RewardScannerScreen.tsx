import { useTranslation } from 'react-i18next';

import { CodeScanner } from '@/components/loyalty/CodeScanner';
import { LoyaltySignInScreen } from '@/components/loyalty/LoyaltySignInScreen';
import { RedemptionResult } from '@/components/loyalty/RedemptionResult';
import { ActionBar } from '@/components/shared/ActionBar';
import { Button } from '@/components/shared/Button';
import { Header } from '@/components/shared/Header';
import { ScrollScreen } from '@/components/shared/ScrollScreen';
import { useRewardRedemption } from '@/hooks/loyalty/useRewardRedemption';
import { REWARD_CODE_LENGTH } from '@/lib/loyalty/codes';
import type { RootScreenProps } from '@/lib/routeParams';
import { useIsSignedIn } from '@/stores/session';

export function RewardScannerScreen({ route, navigation }: RootScreenProps<'RewardScanner'>) {
  const { t } = useTranslation(['loyalty', 'common']);
  const isSignedIn = useIsSignedIn();
  const { redemption, clearRedemption, submitLink, submitTypedCode, isSubmitting } =
    useRewardRedemption(route.params.venueId);

  if (!isSignedIn) return <LoyaltySignInScreen title={t('scanReward')} audience="member" />;

  if (redemption) {
    return (
      <ScrollScreen
        header={<Header title={t('rewardScanner.redeemed')} />}
        footer={
          <ActionBar>
            <Button
              className="flex-1"
              variant="neutral"
              label={t('rewardScanner.scanNext')}
              onPress={clearRedemption}
            />
            <Button
              className="flex-1"
              label={t('common:actions.done')}
              onPress={() => navigation.goBack()}
            />
          </ActionBar>
        }
      >
        <RedemptionResult redemption={redemption} />
      </ScrollScreen>
    );
  }

  return (
    <CodeScanner
      title={t('scanReward')}
      hint={t('rewardScanner.hint')}
      offlineHint={t('rewardScanner.offlineHint')}
      onScan={submitLink}
      entry={{
        label: t('rewardScanner.codeLabel'),
        hint: t('rewardScanner.codeHint'),
        submitLabel: t('rewardScanner.submit'),
        codeLength: REWARD_CODE_LENGTH,
        isSubmitting,
        onSubmit: submitTypedCode,
      }}
    />
  );
}
