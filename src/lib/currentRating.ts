import { formatIsoDate } from './formatters';

export interface RatedVenue {
  rating?: number | null;
  verifiedUntil?: string | null;
}

/**
 * Returns the rating, or null once `verifiedUntil` (inclusive, in London) has passed.
 * The server applies the same rule, but a cached response can outlive that date.
 */
export function getCurrentRating(
  { rating, verifiedUntil }: RatedVenue,
  now = new Date(),
): number | null {
  const isVerified = verifiedUntil != null && formatIsoDate(now) <= verifiedUntil;
  return isVerified ? (rating ?? null) : null;
}
