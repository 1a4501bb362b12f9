import type { ListVenuesData, VenueSort, VenueType } from './api/generated';

export type Diet = NonNullable<ListVenuesData['query']['diet']>;

export const DEFAULT_RADIUS_KM = 10;
export const WIDE_RADIUS_KM = 25;

/** A postcode, postcode district or town. */
export interface NamedArea {
  kind: 'named';
  label: string;
  lat: number;
  lng: number;
}

/** The device area has no coordinates, so the device's position is never stored. */
export type SearchArea = NamedArea | { kind: 'device' };

export const DEVICE_AREA: SearchArea = { kind: 'device' };

export function createNamedArea({ label, lat, lng }: Omit<NamedArea, 'kind'>): NamedArea {
  return { kind: 'named', label, lat, lng };
}

/** The optional parameters of `listVenues`. An undefined filter is off. */
export interface VenueFilters {
  type?: VenueType;
  verifiedOnly?: true;
  minRating?: number;
  openNow?: true;
  diet?: Diet;
}

export interface VenueSearch {
  radiusKm: number;
  sort: VenueSort;
  filters: VenueFilters;
  nameQuery: string;
}

export function countActiveFilters(filters: VenueFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}
