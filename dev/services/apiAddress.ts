const apiPort = process.env.EXPO_PUBLIC_API_PORT || '8000';

/** Returns the address of the dev API on the computer named `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${apiPort}`;
}
