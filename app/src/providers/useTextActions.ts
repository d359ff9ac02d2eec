import { useTranslation } from 'react-i18next';

import { useGuestServices } from './services';
import { useToast } from './toasts';

interface TextActions {
    copyText: (text: string) => Promise<void>;
    shareText: (text: string) => Promise<void>;
}

/** Copying and sharing, each with its confirmation or failure in a toast. */
export function useTextActions(): TextActions {
    const services = useGuestServices();
    const showToast = useToast();
    const { t } = useTranslation();
    const showCopied = (): void => {
        services.playHaptic('success');
        showToast({ message: t('copied') });
    };
    const showFailure = (): void => showToast({ message: t('errors.unknown') });
    return {
        copyText: (text) => services.copyText(text).then(showCopied, showFailure),
        shareText: (text) =>
            services.shareText(text).then((outcome) => {
                if (outcome === 'copied') {
                    showCopied();
                }
            }, showFailure),
    };
}
