import type { Page } from '@playwright/test';

import {
  decideApplication,
  openApplication,
  submitVerificationApplication,
  type CategoryEvidenceRequest,
  type DecisionRequest,
} from '@/lib/api/generated';

import type { TestUser, TestVenue } from './testServer';

export const REVIEWER = { email: 'reviewer@example.org' };
export const CATEGORY_NAMES = ['Sourcing', 'Waste', 'Energy', 'Packaging', 'Plant-based'];
export const PASSING_SCORES = { sourcing: 4, waste: 4, energy: 5, packaging: 3, plant_based: 4 };

const CATEGORIES = ['sourcing', 'waste', 'energy', 'packaging', 'plant_based'] as const;

/** Returns the application's ID. `sourcing` overrides the first category's note and photos. */
export async function submitApplication(
  venue: TestVenue,
  sourcing?: Partial<CategoryEvidenceRequest>,
): Promise<string> {
  const categories = CATEGORIES.map((key, index) => ({
    key,
    note: 'We keep monthly records.',
    ...(index === 0 && sourcing),
  }));
  const { data } = await submitVerificationApplication({
    client: venue.owner.client,
    path: { venueId: venue.id },
    body: { categories },
  });
  if (!data.application)
    throw new Error(`Submitting for venue ${venue.id} returned no application`);
  return data.application.id;
}

export async function reviewApplication(
  { client }: TestUser,
  applicationId: string,
  body: DecisionRequest = { decision: 'approved', scores: PASSING_SCORES },
) {
  await openApplication({ client, path: { applicationId } });
  return (await decideApplication({ client, path: { applicationId }, body })).data;
}

export async function chooseScores(page: Page, scores: number[]): Promise<void> {
  for (const [index, score] of scores.entries()) {
    await page
      .getByRole('radiogroup', { name: `${CATEGORY_NAMES[index]} score` })
      .getByRole('radio', { name: new RegExp(`^${score}:`) })
      .click();
  }
}
