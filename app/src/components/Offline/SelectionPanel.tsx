import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Bounds, getBoundsCenter, getDistanceM } from '../../domain/geometry';
import type { DownloadEstimate } from '../../domain/offline/limits';
import { estimateTileBytes } from '../../domain/offline/tileCells';
import { useFormatters } from '../../providers/formatters';
import { createStyles } from '../../theme/theme';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADIUS } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { NewAreaDialog } from './NewAreaDialog';
import { useAreaPreview } from './useAreaPreview';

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
    const paddingBottom = useSafeAreaInsets().bottom + 16;
    const { data, isPlaceholderData } = useAreaPreview(exceededLimit ? null : bounds);
    const [isConfirming, setIsConfirming] = useState(false);

    const preview = exceededLimit ? undefined : data;
    const suggestedName = presetName ?? preview?.suggestedName ?? t('selection.defaultName');
    const formatCount = (count?: number): string =>
        count === undefined ? '–' : formatNumber(count);
    const figures = [
        [t('selection.size'), formatBytes(estimateTileBytes([bounds])), false],
        [t('selection.places'), formatCount(preview?.placeCount), isPlaceholderData],
        [t('selection.routes'), formatCount(preview?.routeCount), isPlaceholderData],
    ] as const;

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
                                maxFontScale={1.2}
                            >
                                {value}
                            </Text>
                            <Text variant="caption" color="secondaryText" maxFontScale={1.2}>
                                {label}
                            </Text>
                        </View>
                    ))}
                </View>
                <Button
                    label={t('selection.continue')}
                    isDisabled={exceededLimit !== null}
                    onPress={() => setIsConfirming(true)}
                />
            </View>
            {isConfirming && (
                <NewAreaDialog
                    bounds={bounds}
                    downloadBytes={downloadBytes}
                    suggestedName={suggestedName}
                    onAdded={onAdded}
                    onDismiss={() => setIsConfirming(false)}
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
