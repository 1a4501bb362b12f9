import type { CategoryEvidence, SustainabilityCategory } from './api/generated';
import { CATEGORIES } from './venueAttributes';

/** Approval with a lower rating asks for confirmation. */
export const LOW_RATING_THRESHOLD = 2.5;

/** Null is an unscored category, which differs from a score of 0. */
export type Scores = Partial<Record<SustainabilityCategory, number | null>>;

export function collectScores(categories: CategoryEvidence[]): Scores {
  return Object.fromEntries(categories.map(({ key, score }) => [key, score]));
}

export function omitUnscored(scores: Scores): Record<string, number> {
  return Object.fromEntries(
    Object.entries(scores).filter((entry): entry is [string, number] => entry[1] != null),
  );
}

export function summarizeScores(scores: Scores) {
  const values = Object.values(omitUnscored(scores));
  const sum = values.reduce((total, score) => total + score, 0);
  return {
    mean: values.length > 0 ? sum / values.length : null,
    scoredCount: values.length,
    isComplete: values.length === CATEGORIES.length,
  };
}
