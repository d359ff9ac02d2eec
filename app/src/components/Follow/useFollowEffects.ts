export function useFollowEffects(): void {}
