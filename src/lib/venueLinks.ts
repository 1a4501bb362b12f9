import { Platform } from 'react-native';

import type { VenueDetail } from './api/generated';

/** Returns "1 High Street, SW1A 1AA", or an empty string for a draft without an address. */
export function formatAddress(
  { addressLine, postcode }: Pick<VenueDetail, 'addressLine' | 'postcode'>,
  separator = ', ',
): string {
  return [addressLine, postcode].filter(Boolean).join(separator);
}

/** The destination is the address text, because a venue's coordinates are only its postcode's centre. */
export function buildDirectionsUrl(address: string): string {
  // Android reads parentheses in a geo query as a label, and encodeURIComponent leaves them unescaped.
  const destination = encodeURIComponent(`${address}, UK`)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    android: `geo:0,0?q=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}

export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Returns "example.org/menu" for "https://www.example.org/menu/". */
export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, '').replace(/\/$/, '');
}
