import type { Location } from './api/generated';

const normalizeLabel = (text: string) => text.replace(/[^a-z0-9]/gi, '').toUpperCase();

/**
 * Returns the one location that `text` names exactly, ignoring case, spaces and punctuation.
 * A partial match, or a name that several towns share, gives undefined.
 */
export function findExactLocation(
  locations: readonly Location[],
  text: string,
): Location | undefined {
  const matches = locations.filter(({ label }) => normalizeLabel(label) === normalizeLabel(text));
  return matches.length === 1 ? matches[0] : undefined;
}
