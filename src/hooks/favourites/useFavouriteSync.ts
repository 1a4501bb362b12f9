export function useFavouriteSync(): void {}
