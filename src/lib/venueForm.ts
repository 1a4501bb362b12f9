import { z } from 'zod/v3';

import type {
  ManagedVenue,
  OpeningInterval,
  PhotoUrls,
  VenueCreateRequest,
  VenueFeature,
} from './api/generated';
import { i18n } from './i18n';
import type { VenueEditorSection } from './routeParams';
import { VENUE_TYPES } from './venueAttributes';

export const MAX_NAME_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_FEATURE_NOTE_LENGTH = 500;
export const MAX_VENUE_PHOTO_COUNT = 12;

// The server holds the other rules, and reports its errors by field.
export const venueFormSchema = z.object({
  photos: z.array(z.custom<PhotoUrls>()),
  name: z.string().trim().min(1, i18n.t('venueManagement:editor.nameRequired')),
  type: z.enum(VENUE_TYPES),
  description: z.string(),
  addressLine: z.string(),
  postcode: z.string(),
  phone: z.string(),
  website: z.string(),
  hours: z.array(z.custom<OpeningInterval>()),
  features: z.array(z.custom<VenueFeature>()),
  featureNote: z.string(),
});

export type VenueFormValues = z.infer<typeof venueFormSchema>;

const FIELDS_BY_SECTION: Record<VenueEditorSection, (keyof VenueFormValues)[]> = {
  photos: ['photos'],
  basics: ['name', 'type', 'description'],
  address: ['addressLine', 'postcode'],
  contact: ['phone', 'website'],
  hours: ['hours'],
  features: ['features', 'featureNote'],
};

export const VENUE_EDITOR_SECTIONS = Object.keys(FIELDS_BY_SECTION) as VenueEditorSection[];

export function findFirstSection(fieldNames: string[]): VenueEditorSection | undefined {
  return VENUE_EDITOR_SECTIONS.find((section) =>
    FIELDS_BY_SECTION[section].some((name) => fieldNames.includes(name)),
  );
}

export function createVenueFormValues(venue?: ManagedVenue): VenueFormValues {
  return {
    photos: venue?.photos ?? [],
    name: venue?.name ?? '',
    type: venue?.type ?? 'restaurant',
    description: venue?.description ?? '',
    addressLine: venue?.addressLine ?? '',
    postcode: venue?.postcode ?? '',
    phone: venue?.phone ?? '',
    website: venue?.website ?? '',
    hours: venue?.hours ?? [],
    features: venue?.features ?? [],
    featureNote: venue?.featureNote ?? '',
  };
}

export function convertToRequest({ photos, ...fields }: VenueFormValues): VenueCreateRequest {
  return { ...fields, photoIds: photos.map((photo) => photo.id) };
}

/** Returns the request fields whose value differs from that of `savedVenue`. */
export function getVenueChanges(
  values: VenueFormValues,
  savedVenue: ManagedVenue,
): Partial<VenueCreateRequest> {
  const savedFields: Record<string, unknown> = convertToRequest(createVenueFormValues(savedVenue));
  const changedEntries = Object.entries(convertToRequest(values)).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedFields[name]),
  );
  return Object.fromEntries(changedEntries);
}

/** Applies the edits that `values` made to `baseVenue` on top of `latestVenue`. */
export function mergeVenueValues(
  values: VenueFormValues,
  baseVenue: ManagedVenue,
  latestVenue: ManagedVenue,
): VenueFormValues {
  const { photoIds, ...changedFields } = getVenueChanges(values, baseVenue);
  const editedValues = Object.fromEntries(
    Object.entries(values).filter(([name]) => name in changedFields),
  );
  const photos = photoIds
    ? mergePhotos(values.photos, baseVenue.photos, latestVenue.photos)
    : latestVenue.photos;
  return { ...createVenueFormValues(latestVenue), ...editedValues, photos };
}

/** Keeps the photos that either editor added, and drops those that either removed. */
function mergePhotos(
  editedPhotos: PhotoUrls[],
  basePhotos: PhotoUrls[],
  latestPhotos: PhotoUrls[],
): PhotoUrls[] {
  const includesPhoto = (photos: PhotoUrls[], { id }: PhotoUrls) =>
    photos.some((photo) => photo.id === id);
  return [
    ...editedPhotos.filter(
      (photo) => !includesPhoto(basePhotos, photo) || includesPhoto(latestPhotos, photo),
    ),
    ...latestPhotos.filter(
      (photo) => !includesPhoto(basePhotos, photo) && !includesPhoto(editedPhotos, photo),
    ),
  ];
}
