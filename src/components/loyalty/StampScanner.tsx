import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useStampSubmission } from '@/hooks/loyalty/useStampSubmission';
import { buildStampLink, STAMP_CODE_LENGTH } from '@/lib/loyalty/codes';
import type { RootScreenProps } from '@/lib/routeParams';

import { CodeScanner } from './CodeScanner';

interface StampScannerProps {
  /** The parameters of the stamp link that opened the scanner, if one did. */
  venueId?: string;
  nonce?: string;
}

export function StampScanner({ venueId = '', nonce }: StampScannerProps) {
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation<RootScreenProps<'Scanner'>['navigation']>();
  const isFocused = useIsFocused();
  const { submitLink, submitTypedCode, isSubmitting } = useStampSubmission();

  const submitOpenedLink = useEffectEvent((linkNonce: string) => {
    navigation.setParams({ venueId: undefined, nonce: undefined });
    submitLink(buildStampLink({ venueId, nonce: linkNonce }));
  });

  // Profile setup covers this screen after a first sign-in, so the link waits for focus.
  useEffect(() => {
    if (nonce && isFocused) submitOpenedLink(nonce);
  }, [nonce, isFocused]);

  return (
    <CodeScanner
      title={t('scanToStamp')}
      hint={t('scanner.hint')}
      offlineHint={t('scanner.offlineHint')}
      onScan={submitLink}
      entry={{
        label: t('scanner.codeLabel'),
        hint: t('scanner.codeHint'),
        submitLabel: t('scanner.submit'),
        codeLength: STAMP_CODE_LENGTH,
        isSubmitting,
        onSubmit: submitTypedCode,
      }}
    />
  );
}
