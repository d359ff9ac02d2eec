export function useOfflineEffects(): void {}
