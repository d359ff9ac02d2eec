import type { IconName } from '../ui/Icon';

export const SIGN_IN_REASON_ICONS = {
    account: 'account',
    lists: 'bookmark',
    review: 'star',
    photo: 'camera',
    offline: 'cloud-download',
    sharing: 'access-point',
    expired: 'account-clock',
} satisfies Record<string, IconName>;

/** Selects the text that tells the user why an account is needed. */
export type SignInReason = keyof typeof SIGN_IN_REASON_ICONS;
