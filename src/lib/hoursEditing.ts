import type { OpeningInterval } from './api/generated';

export const MAX_INTERVALS_PER_DAY = 3;

export type TimeRange = Omit<OpeningInterval, 'day'>;

export function listDayRanges(hours: OpeningInterval[], day: number): TimeRange[] {
  return hours
    .filter((interval) => interval.day === day)
    .map(({ open, close }) => ({ open, close }));
}

/** Replaces the hours of each of `days` with `ranges`. */
export function setDayRanges(
  hours: OpeningInterval[],
  days: readonly number[],
  ranges: TimeRange[],
): OpeningInterval[] {
  return [
    ...hours.filter((interval) => !days.includes(interval.day)),
    ...days.flatMap((day) => ranges.map((range) => ({ day, ...range }))),
  ].sort((first, second) => first.day - second.day);
}

function addHours(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % 24;
  return `${String(hour).padStart(2, '0')}${time.slice(2)}`;
}

/** Returns a working day, or a range that starts an hour after the last of `ranges`. */
export function createNextRange(ranges: TimeRange[]): TimeRange {
  const lastRange = ranges.at(-1);
  if (!lastRange) return { open: '09:00', close: '17:00' };
  return { open: addHours(lastRange.close, 1), close: addHours(lastRange.close, 5) };
}

export function formatRanges(ranges: TimeRange[]): string {
  return ranges.map(({ open, close }) => `${open}–${close}`).join(', ');
}
