export function useLiveConnection(): void {}
