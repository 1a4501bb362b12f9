export function useRequireSignIn(): (action: () => void) => void {
  return (action) => action();
}
