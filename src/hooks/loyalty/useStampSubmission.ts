import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createStamp, type StampCardDetail, type StampRequest } from '@/lib/api/generated';
import { parseStampLink } from '@/lib/loyalty/codes';
import type { RootNavigation } from '@/lib/routeParams';
import { showSuccessToast } from '@/lib/toast';

import { useCodeSubmission } from './useCodeSubmission';
import { refetchStampCards, storeStampCard } from './useStampCards';

/** Sends a scanned or typed stamp code, then replaces the scanner with the stamped card. */
export function useStampSubmission() {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation<RootNavigation>();
  const queryClient = useQueryClient();

  const { submitCode, showRefusal, isSubmitting } = useCodeSubmission({
    sendCode: async (code: Omit<StampRequest, 'requestId'>, requestId) =>
      (await createStamp({ body: { ...code, requestId } })).data,
    offlineMessage: t('scanner.offline'),
    onSuccess: (card) => {
      storeStampCard(queryClient, card);
      showSuccessToast(
        t(card.state === 'collecting' ? 'scanner.stampAdded' : 'scanner.cardComplete'),
      );
    },
    onError: () => refetchStampCards(queryClient),
  });

  function openCard(card: StampCardDetail): void {
    navigation.popTo('StampCardDetail', { cardId: card.id, hasNewStamp: true });
  }

  function submitLink(text: string): void {
    const link = parseStampLink(text);
    if (link) submitCode(link, openCard);
    else showRefusal(t('scanner.notStampCode'));
  }

  const submitTypedCode = (nonce: string) => submitCode({ nonce }, openCard);

  return { submitLink, submitTypedCode, isSubmitting };
}
