import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../providers/formatters';
import type { FollowSession } from '../../services/tracking/following';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { FLOATING_SHADOW, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import { Touchable } from '../ui/Touchable';
import { type FollowStatus, useFollowStatus } from './useFollowStatus';

const TONES: Record<FollowStatus['tone'], { background: ColorName; foreground: ColorName }> = {
    neutral: { background: 'chrome', foreground: 'onChrome' },
    positive: { background: 'positiveSurface', foreground: 'positive' },
    warning: { background: 'warningSurface', foreground: 'warning' },
    danger: { background: 'dangerFill', foreground: 'onDanger' },
};

interface FollowBannerProps {
    session: FollowSession;
    heading: number | null;
}

/** The status when there is one, and otherwise the route's name and the heading. */
export function FollowBanner({ session, heading }: FollowBannerProps): ReactElement {
    const { t } = useTranslation('follow');
    const { formatToward } = useFormatters();
    const colors = useColors();
    const isTextLarge = useIsTextLarge();
    const status = useFollowStatus(session);
    const statusTitle = status?.title;

    useEffect(() => {
        if (statusTitle) {
            AccessibilityInfo.announceForAccessibility(statusTitle);
        }
    }, [statusTitle]);

    if (!status) {
        return (
            <View
                accessible
                style={[styles.banner, styles.quiet, { backgroundColor: colors.card }]}
            >
                <View style={styles.texts}>
                    <Text role="heading" variant="strong" numberOfLines={1}>
                        {session.route.detail.name}
                    </Text>
                    {heading !== null && (
                        <Text variant="caption" color="secondaryText">
                            {t('heading', {
                                toward: formatToward(heading),
                                degrees: Math.round(heading) % 360,
                            })}
                        </Text>
                    )}
                </View>
            </View>
        );
    }

    const { background, foreground } = TONES[status.tone];
    const style = [styles.banner, { backgroundColor: colors[background] }];
    // The arrow agrees with the north-up map under it.
    const content = (
        <>
            <View style={{ transform: [{ rotate: `${status.bearing ?? 0}deg` }] }}>
                <Icon name={status.icon} size={28} color={foreground} />
            </View>
            <View style={styles.texts}>
                <Text variant={isTextLarge ? 'strong' : 'heading'} color={foreground}>
                    {status.title}
                </Text>
                <Text
                    variant={status.bearing === undefined || isTextLarge ? 'caption' : 'label'}
                    color={foreground}
                >
                    {status.message}
                </Text>
            </View>
        </>
    );
    return status.onPress ? (
        <Touchable style={style} onPress={status.onPress}>
            {content}
        </Touchable>
    ) : (
        <View accessible testID="follow-status" style={style}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: RADIUS,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        boxShadow: FLOATING_SHADOW,
    },
    quiet: { paddingVertical: 4 },
    texts: { flex: 1 },
});
