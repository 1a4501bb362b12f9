import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { redeemReward, type Redemption } from '@/lib/api/generated';
import { parseRewardLink } from '@/lib/loyalty/codes';

import { useCodeSubmission } from './useCodeSubmission';

/** Sends a scanned or typed reward code, and holds the result until it is cleared. */
export function useRewardRedemption(venueId: string) {
  const { t } = useTranslation('loyalty');
  const [redemption, setRedemption] = useState<Redemption | null>(null);

  const { submitCode, showRefusal, isSubmitting } = useCodeSubmission({
    sendCode: async (rewardCode: string, requestId) =>
      (await redeemReward({ path: { venueId }, body: { rewardCode, requestId } })).data,
    offlineMessage: t('rewardScanner.offline'),
    onSuccess: setRedemption,
  });

  function submitLink(text: string): void {
    const rewardCode = parseRewardLink(text);
    if (rewardCode) submitCode(rewardCode);
    else showRefusal(t('rewardScanner.notRewardCode'));
  }

  return {
    redemption,
    clearRedemption: () => setRedemption(null),
    submitLink,
    submitTypedCode: (rewardCode: string) => submitCode(rewardCode),
    isSubmitting,
  };
}
