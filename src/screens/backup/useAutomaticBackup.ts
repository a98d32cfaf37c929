export function useAutomaticBackup(): void {
  return undefined;
}
