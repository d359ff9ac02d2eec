import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../providers/dialogs';
import { useServices } from '../../providers/services';
import { useIsForeground } from '../../providers/useIsForeground';
import type { Permission } from '../../services/location';
import {
    getSharingPermission,
    requestSharingPermission,
} from '../../services/sharing/sharingPermission';

interface SharingPermission {
    /** Null until the system has answered. */
    permission: Permission | null;
    /** Resolves to true when sharing can start. */
    requestPermission: () => Promise<boolean>;
}

export function useSharingPermission(): SharingPermission {
    const services = useServices();
    const confirm = useConfirm();
    const { t } = useTranslation('sharing');
    const [permission, setPermission] = useState<Permission | null>(null);
    const isForeground = useIsForeground();

    // The user can change it in the system's settings and come back.
    useEffect(() => {
        if (isForeground) {
            void getSharingPermission(services).then(setPermission);
        }
    }, [isForeground, services]);

    async function requestPermission(): Promise<boolean> {
        const result = await requestSharingPermission(services, () =>
            confirm({
                title: t('permission.title'),
                message: t('permission.explanation'),
                confirmLabel: t('permission.continue'),
            }),
        );
        setPermission(result);
        return result === 'granted';
    }

    return { permission, requestPermission };
}
