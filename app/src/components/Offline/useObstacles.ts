import { useTranslation } from 'react-i18next';

import { MAX_AREA_COUNT, type SizeLimit } from '../../domain/offline/limits';
import { useConfirm } from '../../providers/dialogs';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';

/** Why a download cannot start. */
type Obstacle = SizeLimit | 'area_count' | 'no_network';

interface Obstacles {
    describeObstacle: (obstacle: Obstacle) => { title: string; message: string };
    /** Shows the description in a dialog. */
    explainObstacle: (obstacle: Obstacle) => void;
}

export function useObstacles(): Obstacles {
    const { t } = useTranslation(['offline', 'common']);
    const { getFreeDiskBytes } = useServices();
    const { formatBytes } = useFormatters();
    const confirm = useConfirm();

    const describeObstacle: Obstacles['describeObstacle'] = (obstacle) => {
        const values = { maxCount: MAX_AREA_COUNT, freeSize: formatBytes(getFreeDiskBytes()) };
        return {
            title: t(`limit.${obstacle}.title`, values),
            message: t(`limit.${obstacle}.message`, values),
        };
    };

    return {
        describeObstacle,
        explainObstacle: (obstacle) =>
            void confirm({
                ...describeObstacle(obstacle),
                confirmLabel: t('common:ok'),
                cancelLabel: null,
            }),
    };
}
