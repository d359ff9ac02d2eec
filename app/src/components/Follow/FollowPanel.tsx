import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Progress } from '../../domain/route/progress';
import { useFormatters } from '../../providers/formatters';
import type { FollowSession } from '../../services/tracking/following';
import { createStyles } from '../../theme/theme';
import { FLOATING_SHADOW, PAGE_MARGIN } from '../../theme/tokens';
import { Metric } from '../ui/Metric';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { useIsTextLarge, useUnscaledWidth } from '../ui/textScale';
import { NextPlaceRow } from './NextPlaceRow';

const MIN_WIDTH_FOR_SHARE_LABEL = 350;

interface FollowPanelProps {
    session: FollowSession;
    progress: Progress | null;
    onHeightChange: (height: number) => void;
    onReverse: () => void;
    onStop: () => void;
}

type Figure = readonly [
    'done' | 'remaining' | 'covered' | 'networkLength' | 'toRoute' | 'routeLength',
    number,
];

/** A network has no order, so it has no remaining distance. */
function selectFigures(
    { route: { detail }, state }: FollowSession,
    progress: Progress | null,
): Figure[] {
    if (progress) {
        return [
            ['done', progress.doneM],
            ['remaining', progress.remainingM],
        ];
    }
    const length: Figure = [
        detail.topology === 'network' ? 'networkLength' : 'routeLength',
        detail.lengthM,
    ];
    if (state?.odometer) {
        return [['covered', state.odometer.distanceM], length];
    }
    return state ? [['toRoute', state.nearest.offsetM], length] : [length];
}

export function FollowPanel({
    session,
    progress,
    onHeightChange,
    onReverse,
    onStop,
}: FollowPanelProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation('follow');
    const navigation = useNavigation();
    const { formatDistance } = useFormatters();
    const paddingBottom = useSafeAreaInsets().bottom + 12;
    const isNarrow = useUnscaledWidth() < MIN_WIDTH_FOR_SHARE_LABEL;
    const isTextLarge = useIsTextLarge();
    const openSharing = (): void => navigation.navigate('ShareLocation');
    const isFinished = progress?.isFinished;
    return (
        <View
            style={[styles.panel, { paddingBottom }]}
            onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <View style={styles.figures}>
                    {selectFigures(session, progress).map(([name, metres]) => (
                        <Metric
                            key={name}
                            variant={isTextLarge ? 'title' : 'display'}
                            label={t(name)}
                            value={formatDistance(metres)}
                        />
                    ))}
                </View>
                {progress && (
                    <ProgressBar
                        fraction={progress.doneM / Math.max(1, session.route.line.lengthM)}
                        label={t('progressLabel')}
                    />
                )}
                <NextPlaceRow session={session} progress={progress} />
            </ScrollView>
            <View style={styles.actions}>
                {progress && (
                    <IconButton
                        icon="swap-vertical"
                        label={t('reverse')}
                        variant="filled"
                        onPress={onReverse}
                    />
                )}
                {isNarrow ? (
                    <IconButton
                        icon="access-point"
                        label={t('shareLocation')}
                        variant="filled"
                        onPress={openSharing}
                    />
                ) : (
                    <Button
                        label={t('shareLocation')}
                        variant="secondary"
                        style={styles.action}
                        onPress={openSharing}
                    />
                )}
                <Button
                    label={t(isFinished ? 'finish' : 'stop')}
                    icon={isFinished ? 'check' : 'stop'}
                    variant={isFinished ? 'primary' : 'danger'}
                    style={styles.action}
                    onPress={onStop}
                />
            </View>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    panel: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        maxHeight: '50%',
        paddingTop: 16,
        gap: 10,
        borderTopLeftRadius: 20,
        borderTopRightRadius: 20,
        backgroundColor: colors.card,
        boxShadow: FLOATING_SHADOW,
    },
    content: { paddingHorizontal: PAGE_MARGIN, gap: 10 },
    figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
    actions: { paddingHorizontal: PAGE_MARGIN, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: { flexGrow: 1, paddingHorizontal: 10 },
}));
