import type { TFunction } from 'i18next';

import type { VenueVerification, VerificationState } from './api/generated';
import { getCurrentRating } from './currentRating';
import { formatDate } from './formatters';

export type VerificationStatus = VerificationState | 'revoked';

export function getVerificationStatus(verification: VenueVerification): VerificationStatus {
  if (verification.revocation) return 'revoked';
  const hasExpiredInCache =
    verification.state === 'verified' && getCurrentRating(verification) === null;
  return hasExpiredInCache ? 'expired' : verification.state;
}

/** A draft can be prepared before the venue is allowed to submit it, except early in a term. */
export function canEditDraft({ submissionBlocker }: VenueVerification): boolean {
  return submissionBlocker !== 'application_pending' && submissionBlocker !== 'renewal_too_early';
}

export function describeTerm(
  verification: VenueVerification,
  t: TFunction<'verification'>,
): string | undefined {
  const lastDay = verification.verifiedUntil ?? verification.expiredOn;
  if (!lastDay) return undefined;
  const isVerified = getVerificationStatus(verification) === 'verified';
  return t(isVerified ? 'status.verifiedUntil' : 'status.expiredOn', { date: formatDate(lastDay) });
}

export function describeNextStep(
  verification: VenueVerification,
  t: TFunction<'verification'>,
): string {
  const { submissionBlocker, submissionOpensOn } = verification;
  const status = getVerificationStatus(verification);
  if (status === 'verified' && submissionBlocker === 'application_pending') {
    return t('nextStep.renewalPending');
  }
  if (submissionBlocker) {
    return t(`nextStep.${submissionBlocker}`, {
      date: submissionOpensOn && formatDate(submissionOpensOn),
    });
  }
  if (status === 'verified') return t('nextStep.renew');
  return t(status === 'none' ? 'nextStep.apply' : 'nextStep.applyAgain');
}
