import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Bounds, getBoundsCenter, getDistanceM } from '../../domain/geometry';
import { MAX_AREA_NAME_LENGTH } from '../../domain/offline/area';
import type { DownloadEstimate } from '../../domain/offline/limits';
import { estimateTileBytes } from '../../domain/offline/tileCells';
import { useFormatters } from '../../providers/formatters';
import { useServices } from '../../providers/services';
import type { DownloadOptions } from '../../services/offline/offlineAreas';
import { createStyles } from '../../theme/theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { AreaNameDialog } from './AreaNameDialog';
import { useAreaPreview } from './useAreaPreview';
import { useDownloadChecks } from './useDownloadChecks';

interface SelectionPanelProps {
    bounds: Bounds;
    estimate: DownloadEstimate;
    /** Replaces the name that the server suggests. */
    presetName?: string;
    onAdded: () => void;
}

function getSideLengthsM(bounds: Bounds): number[] {
    const [west, south, east, north] = bounds;
    const { lat, lon } = getBoundsCenter(bounds);
    return [
        getDistanceM({ lat, lon: west }, { lat, lon: east }),
        getDistanceM({ lat: south, lon }, { lat: north, lon }),
    ];
}

/** The live figures of the selection, and the steps that confirm its download. */
export function SelectionPanel({
    bounds,
    estimate: { downloadBytes, exceededLimit },
    presetName,
    onAdded,
}: SelectionPanelProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation('offline');
    const { formatBytes, formatDistance, formatNumber } = useFormatters();
    const { offlineAreas, createUuid } = useServices();
    const { requestConsent } = useDownloadChecks();
    const paddingBottom = useSafeAreaInsets().bottom + 16;
    const { data, isPlaceholderData } = useAreaPreview(exceededLimit ? null : bounds);
    const [draft, setDraft] = useState<{ id: string; options: DownloadOptions } | null>(null);

    const preview = exceededLimit ? undefined : data;
    const suggestedName = presetName ?? preview?.suggestedName ?? t('selection.defaultName');
    const formatCount = (count?: number): string =>
        count === undefined ? '–' : formatNumber(count);
    const figures = [
        [t('selection.size'), formatBytes(estimateTileBytes([bounds])), false],
        [t('selection.places'), formatCount(preview?.placeCount), isPlaceholderData],
        [t('selection.routes'), formatCount(preview?.routeCount), isPlaceholderData],
    ] as const;

    async function openConfirmation(): Promise<void> {
        const options = await requestConsent(downloadBytes);
        setDraft(options && { id: createUuid(), options });
    }

    return (
        <View style={[styles.panel, { paddingBottom }]}>
            <View style={styles.column}>
                <View>
                    <Text role="heading" variant="title" numberOfLines={1}>
                        {suggestedName}
                    </Text>
                    <Text variant="caption" color="secondaryText" numberOfLines={1}>
                        {getSideLengthsM(bounds).map(formatDistance).join(' × ')}
                    </Text>
                </View>
                <View style={styles.figures}>
                    {figures.map(([label, value, isOutdated]) => (
                        <View
                            key={label}
                            accessible
                            role="group"
                            aria-label={`${label}: ${value}`}
                            style={styles.figure}
                        >
                            <Text
                                variant="heading"
                                color={isOutdated ? 'secondaryText' : 'text'}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.2}
                            >
                                {value}
                            </Text>
                            <Text
                                variant="caption"
                                color="secondaryText"
                                maxFontSizeMultiplier={1.4}
                            >
                                {label}
                            </Text>
                        </View>
                    ))}
                </View>
                <Button
                    label={t('selection.continue')}
                    isDisabled={exceededLimit !== null}
                    onPress={() => void openConfirmation()}
                />
            </View>
            {draft && (
                <AreaNameDialog
                    title={t('selection.confirmTitle')}
                    message={
                        downloadBytes > 0
                            ? t('selection.confirmMessage', { size: formatBytes(downloadBytes) })
                            : t('selection.sharedMessage')
                    }
                    initialName={suggestedName.slice(0, MAX_AREA_NAME_LENGTH)}
                    submitLabel={t('action.download')}
                    onSubmit={(name) =>
                        offlineAreas
                            .addArea({ id: draft.id, name, bounds }, draft.options)
                            .then(onAdded)
                    }
                    onDismiss={() => setDraft(null)}
                />
            )}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    panel: { paddingTop: 16, paddingHorizontal: PAGE_MARGIN, backgroundColor: colors.card },
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: 12 },
    figures: { flexDirection: 'row', gap: 8 },
    figure: {
        flex: 1,
        paddingVertical: 8,
        paddingHorizontal: 4,
        alignItems: 'center',
        borderRadius: RADIUS,
        backgroundColor: colors.fill,
    },
}));
