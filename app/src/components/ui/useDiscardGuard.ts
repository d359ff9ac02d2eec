import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../providers/dialogs';

/** Asks before the screen closes while it holds text that is not saved. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { t } = useTranslation();
    usePreventRemove(hasUnsavedText, async ({ data }) => {
        const isConfirmed = await confirm({
            title: t('discard.title'),
            confirmLabel: t('discard.confirm'),
            cancelLabel: t('discard.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.dispatch(data.action);
        }
    });
}
