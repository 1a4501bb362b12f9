export function useLiveEvent(
  _type: string,
  _handler: (event: { type: string; venueId?: string; data: unknown }) => void,
): void {}
