import { randomBytes, randomUUID } from 'node:crypto';

import type * as Api from '@/lib/api/generated';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';
import { toVenueSummary } from '../state';

const NONCE_LIFETIME_SECONDS = 60;
const STAMP_INTERVAL_MS = 4 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

interface CardRow {
  id: string;
  userId: string;
  venueId: string;
  stampsRequired: number;
  rewardText: string;
  rewardCode: string;
  history: Api.StampEventDetail[];
  redeemedAt: string | null;
}

const generateCode = (length: number) =>
  randomBytes(length / 2)
    .toString('hex')
    .toUpperCase();
const isCardFull = (card: CardRow) => card.history.length === card.stampsRequired;

export function registerLoyaltyHandlers({ router, state }: HandlerContext) {
  const templates = new Map<string, Api.StampCardTemplateDetail>();
  const nonces = new Map<string, { venueId: string; expiresAt: number }>();
  const cardsByRequestId = new Map<string, CardRow>();
  // Newest first.
  const cards: CardRow[] = [];

  function setTemplate(venueId: string, values: Partial<Api.StampCardTemplateDetail> = {}) {
    const template = { stampsRequired: 5, rewardText: 'Free coffee', active: true, ...values };
    templates.set(venueId, template);
    return template;
  }

  function getActiveTemplate(venueId: string): Api.StampCardTemplateDetail {
    const template = templates.get(venueId);
    if (template?.active) return template;
    throw new Refusal(409, {
      code: 'stamp_card_inactive',
      message: 'This venue’s stamp card is switched off.',
    });
  }

  function issueCode(venueId: string): Api.StampCode {
    const template = getActiveTemplate(venueId);
    const nonce = generateCode(6);
    nonces.set(nonce, {
      venueId,
      expiresAt: state.getNow().getTime() + NONCE_LIFETIME_SECONDS * 1000,
    });
    return {
      venueId,
      venueName: state.getVenue(venueId).name,
      nonce,
      expiresInSeconds: NONCE_LIFETIME_SECONDS,
      template,
    };
  }

  /** Creates a card from the venue's template, with one stamp a day up to yesterday. */
  function createCard(userId: string, venueId: string, stampCount: number): CardRow {
    const { stampsRequired, rewardText } = getActiveTemplate(venueId);
    const history = Array.from({ length: stampCount }, (_, index) => ({
      createdAt: new Date(state.getNow().getTime() - (stampCount - index) * DAY_MS).toISOString(),
      issuedBy: 'qr' as const,
    }));
    const card = {
      id: randomUUID(),
      userId,
      venueId,
      stampsRequired,
      rewardText,
      rewardCode: generateCode(8),
      history,
      redeemedAt: null,
    };
    cards.unshift(card);
    return card;
  }

  function findLatestCard(userId: string, venueId: string): CardRow | undefined {
    return cards.find((card) => card.userId === userId && card.venueId === venueId);
  }

  function findNextStampTime(userId: string, venueId: string): string | null {
    const lastStamp = findLatestCard(userId, venueId)?.history.at(-1);
    const nextStampTime = new Date(
      lastStamp ? Date.parse(lastStamp.createdAt) + STAMP_INTERVAL_MS : 0,
    );
    return nextStampTime > state.getNow() ? nextStampTime.toISOString() : null;
  }

  const getDinerName = (card: CardRow) => state.users.get(card.userId)?.displayName ?? null;

  function toCardDetail(card: CardRow): Api.StampCardDetail {
    const { userId, ...fields } = card;
    const venue = state.getVenue(card.venueId);
    const lastStampedAt = card.history.at(-1)!.createdAt;
    const isFull = isCardFull(card);
    return {
      ...fields,
      venue: toVenueSummary(venue),
      state: card.redeemedAt ? 'redeemed' : isFull ? 'reward_ready' : 'collecting',
      stamps: card.history.length,
      rewardCode: isFull ? card.rewardCode : null,
      lastStampedAt,
      completedAt: isFull ? lastStampedAt : null,
      nextStampAt: findNextStampTime(userId, venue.id),
      isVenueStamping: venue.isAvailable && Boolean(templates.get(venue.id)?.active),
      isRedeemable: isFull && !card.redeemedAt,
    };
  }

  function toRecentStamp(card: CardRow): Api.RecentStamp {
    const { id, stamps, stampsRequired, lastStampedAt } = toCardDetail(card);
    return { id, stamps, stampsRequired, createdAt: lastStampedAt, dinerName: getDinerName(card) };
  }

  function addStamp(userId: string, { nonce, venueId, requestId }: Api.StampRequest): CardRow {
    const code = nonces.get(nonce);
    if (!code)
      throw new Refusal(404, {
        code: 'stamp_code_unknown',
        message: 'We don’t recognise that code.',
      });
    if (state.getNow().getTime() >= code.expiresAt) {
      throw new Refusal(409, { code: 'stamp_code_expired', message: 'That code has expired.' });
    }
    if (findNextStampTime(userId, code.venueId)) {
      throw new Refusal(409, { code: 'already_stamped', message: 'Already stamped — try later' });
    }
    const latestCard = findLatestCard(userId, code.venueId);
    const card =
      latestCard && !isCardFull(latestCard) ? latestCard : createCard(userId, code.venueId, 0);
    card.history.push({
      createdAt: state.getNow().toISOString(),
      issuedBy: venueId ? 'qr' : 'manual',
    });
    cardsByRequestId.set(requestId, card);
    return card;
  }

  function redeemCard(venueId: string, rewardCode: string): Api.Redemption {
    const card = cards.find((row) => row.venueId === venueId && row.rewardCode === rewardCode);
    if (!card)
      throw new Refusal(404, {
        code: 'reward_code_unknown',
        message: 'We don’t recognise that reward code.',
      });
    if (card.redeemedAt)
      throw new Refusal(409, { code: 'already_redeemed', message: 'Already redeemed' });
    card.redeemedAt = state.getNow().toISOString();
    return {
      cardId: card.id,
      state: 'redeemed',
      rewardText: card.rewardText,
      dinerName: getDinerName(card),
      redeemedAt: card.redeemedAt,
    };
  }

  router.addRoute<Api.ListStampCardsData, Api.ListStampCardsResponse>(
    'GET',
    '/v1/me/stamp-cards',
    ({ requireUser }) => {
      const user = requireUser();
      return {
        items: cards.filter(({ userId }) => userId === user.id).map(toCardDetail),
        nextCursor: null,
      };
    },
  );

  router.addRoute<Api.CreateStampData, Api.CreateStampResponse>(
    'POST',
    '/v1/stamps',
    ({ body, requireUser }) => {
      const card = cardsByRequestId.get(body.requestId) ?? addStamp(requireUser().id, body);
      return toCardDetail(card);
    },
  );

  router.addRoute<Api.CreateStampCodeData, Api.CreateStampCodeResponse>(
    'POST',
    '/v1/venues/{venueId}/stamp-codes',
    ({ path }) => issueCode(path.venueId),
  );

  router.addRoute<Api.RedeemRewardData, Api.RedeemRewardResponse>(
    'POST',
    '/v1/venues/{venueId}/redemptions',
    ({ path, body }) => redeemCard(path.venueId, body.rewardCode),
  );

  router.addRoute<Api.UpdateStampCardTemplateData, Api.UpdateStampCardTemplateResponse>(
    'PUT',
    '/v1/venues/{venueId}/stamp-card-template',
    ({ path, body }) => setTemplate(path.venueId, body),
  );

  router.addRoute<Api.GetStampCardSettingsData, Api.GetStampCardSettingsResponse>(
    'GET',
    '/v1/venues/{venueId}/stamp-card-settings',
    ({ path: { venueId } }) => ({
      venue: toVenueSummary(state.getVenue(venueId)),
      template: templates.get(venueId) ?? null,
      collectingCardCount: cards.filter((card) => card.venueId === venueId && !isCardFull(card))
        .length,
    }),
  );

  router.addRoute<Api.ListRecentStampsData, Api.ListRecentStampsResponse>(
    'GET',
    '/v1/venues/{venueId}/recent-stamps',
    ({ path }) => ({
      items: [...cardsByRequestId.values()]
        .filter(({ venueId }) => venueId === path.venueId)
        .map(toRecentStamp),
      nextCursor: null,
    }),
  );

  return { setTemplate, issueCode, createCard, addStamp, redeemCard };
}
