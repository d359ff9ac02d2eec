export function useAccountEffects(): void {}
