import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Confirmation {
    title: string;
    message?: string;
    confirmLabel: string;
    /** Defaults to Cancel. Null shows only the confirm button. */
    cancelLabel?: string | null;
    isDestructive?: boolean;
}

/** Resolves to true when the user confirms. */
export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
    return useRequiredContext(ConfirmContext, 'ConfirmContext');
}
