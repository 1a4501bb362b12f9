import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** An ISO 8601 date or timestamp, epoch milliseconds, or a Date. */
type DateInput = string | number | Date;

const LOCALE = 'en-GB';

// Intl converts the time zone because the dayjs timezone plugin is unreliable on Hermes.
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: DateInput) => string {
  const format = new Intl.DateTimeFormat(LOCALE, { timeZone: 'Europe/London', ...options });
  return (date) => format.format(new Date(date));
}

/** "15 June 2027" */
export const formatDate = createDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' });

/** "15 Jun" */
export const formatShortDate = createDateFormatter({ day: 'numeric', month: 'short' });

/** "14:05" */
export const formatTime = createDateFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

const formatNumericDate = createDateFormatter({
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

/** "2027-06-15": the calendar date in London. */
export function formatIsoDate(date: DateInput): string {
  return formatNumericDate(date).split('/').reverse().join('-');
}

/** "15 Jun, 14:05" */
export function formatDateTime(date: DateInput): string {
  return `${formatShortDate(date)}, ${formatTime(date)}`;
}

/** "3 hours ago" */
export function formatRelativeTime(date: DateInput): string {
  return dayjs(date).fromNow();
}

const priceFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency: 'GBP' });

/** "£4.50" */
export function formatPrice(pricePence: number): string {
  return priceFormat.format(pricePence / 100);
}

/** "2.0 km" */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

/** "4.0" */
export function formatRating(rating: number): string {
  return rating.toFixed(1);
}
