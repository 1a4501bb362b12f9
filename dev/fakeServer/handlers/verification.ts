import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type * as Api from '@/lib/api/generated';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';
import { toVenueSummary } from '../state';

import { buildPhotoUrls } from './photos';

const CATEGORIES = ['sourcing', 'waste', 'energy', 'packaging', 'plant_based'] as const;

function toEvidence(categories: Api.CategoryEvidenceRequest[]): Api.CategoryEvidence[] {
  return categories.map(({ key, note = '', photoIds = [] }) => ({
    key,
    note,
    photos: photoIds.map((id) => buildPhotoUrls(id)),
    score: null,
  }));
}

export function registerVerificationHandlers({ router, state }: HandlerContext) {
  const verificationsByVenueId = new Map<string, Api.VenueVerification>();

  /** Returns the stored object, so that a test can set any state on it. */
  function getVerification(venueId: string): Api.VenueVerification {
    const { name, rating, verifiedUntil } = state.getVenue(venueId);
    const verification = verificationsByVenueId.get(venueId) ?? {
      venueName: name,
      state: verifiedUntil ? 'verified' : 'none',
      rating,
      verifiedUntil,
      expiredOn: null,
      submissionBlocker: null,
      submissionOpensOn: null,
      application: null,
      revocation: null,
      draft: null,
    };
    verificationsByVenueId.set(venueId, verification);
    return verification;
  }

  function submitApplication(
    venueId: string,
    categories: Api.CategoryEvidenceRequest[] = CATEGORIES.map((key) => ({
      key,
      note: `Evidence for ${key}`,
    })),
  ): Api.SubmittedApplication {
    const verification = getVerification(venueId);
    verification.state = 'submitted';
    verification.submissionBlocker = 'application_pending';
    verification.draft = null;
    verification.application = {
      id: randomUUID(),
      categories: toEvidence(categories),
      submittedAt: state.getNow().toISOString(),
      openedAt: null,
      decision: 'pending',
      decidedAt: null,
      comment: null,
      weakestCategories: [],
    };
    return verification.application;
  }

  function listReviews(): Api.ApplicationReview[] {
    return [...verificationsByVenueId].flatMap(([venueId, { application }]) => {
      const details = {
        addressLine: '1 The Mall',
        postcode: 'SW1A 1AA',
        features: [],
        featureNote: null,
      };
      const venue = { ...toVenueSummary(state.getVenue(venueId)), ...details };
      return application ? [{ application, venue, previousDecision: null }] : [];
    });
  }

  function getReview(applicationId: string): Api.ApplicationReview {
    const review = listReviews().find(({ application }) => application.id === applicationId);
    if (review) return review;
    throw new Refusal(404, {
      code: 'application_not_found',
      message: 'We couldn’t find that application.',
    });
  }

  function decideApplication(
    applicationId: string,
    { decision, scores = {}, comment }: Api.DecisionRequest,
  ) {
    const { application, venue } = getReview(applicationId);
    application.decision = decision;
    application.decidedAt = state.getNow().toISOString();
    application.comment = comment || null;
    for (const category of application.categories) category.score = scores[category.key] ?? null;

    const verification = getVerification(venue.id);
    verification.state = decision === 'approved' ? 'verified' : 'rejected';
    verification.submissionBlocker = null;
    if (decision === 'approved') {
      const badge = {
        rating: Object.values(scores).reduce((sum, score) => sum + score, 0) / CATEGORIES.length,
        verifiedUntil: dayjs(state.getNow()).add(12, 'month').format('YYYY-MM-DD'),
      };
      Object.assign(verification, badge);
      Object.assign(state.getVenue(venue.id), badge);
    }
    return getReview(applicationId);
  }

  router.addRoute<Api.GetVenueVerificationData, Api.VenueVerification>(
    'GET',
    '/v1/venues/{venueId}/verification',
    ({ path }) => getVerification(path.venueId),
  );

  router.addRoute<Api.SaveVerificationDraftData, Api.VenueVerification>(
    'PUT',
    '/v1/venues/{venueId}/verification/draft',
    ({ path, body }) => {
      const verification = getVerification(path.venueId);
      verification.draft = {
        version: (verification.draft?.version ?? 0) + 1,
        categories: toEvidence(body.categories),
      };
      return verification;
    },
  );

  router.addRoute<Api.SubmitVerificationApplicationData, Api.VenueVerification>(
    'POST',
    '/v1/venues/{venueId}/verification/applications',
    ({ path, body }) => {
      submitApplication(path.venueId, body.categories);
      return getVerification(path.venueId);
    },
  );

  router.addRoute<Api.ListPendingApplicationsData, Api.ListPendingApplicationsResponse>(
    'GET',
    '/v1/verification-applications',
    ({ query }) => ({
      items: listReviews()
        .filter(({ application }) => application.decision === 'pending')
        .map(({ application, venue }): Api.QueuedApplication => ({
          id: application.id,
          venue,
          postcode: venue.postcode,
          state: application.openedAt ? 'under_review' : 'submitted',
          submittedAt: application.submittedAt,
          photoCount: application.categories.flatMap(({ photos }) => photos).length,
        }))
        .filter((item) => !query.has('state') || item.state === query.get('state')),
      nextCursor: null,
    }),
  );

  router.addRoute<Api.OpenApplicationData, Api.ApplicationReview>(
    'POST',
    '/v1/verification-applications/{applicationId}/open',
    ({ path }) => {
      const review = getReview(path.applicationId);
      if (review.application.decision === 'pending') {
        review.application.openedAt ??= state.getNow().toISOString();
        getVerification(review.venue.id).state = 'under_review';
      }
      return review;
    },
  );

  router.addRoute<Api.DecideApplicationData, Api.ApplicationReview>(
    'POST',
    '/v1/verification-applications/{applicationId}/decision',
    ({ path, body }) => decideApplication(path.applicationId, body),
  );

  return { getVerification, submitApplication, decideApplication };
}
