import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { ATTRIBUTE_ICONS } from '../ui/attributeIcons';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsTextLarge } from '../ui/textScale';
import type { PlacePreview } from './placePreview';

interface TileProps {
    icon: IconName;
    label: string;
    value: boolean | null | undefined;
    /** What to show for yes and for no. */
    answers: readonly [yes: string, no: string];
}

/** Yes, no and not known differ in wording and outline as well as in colour. */
function Tile({ icon, label, value, answers }: TileProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation();
    const isTextLarge = useIsTextLarge();
    const isKnown = typeof value === 'boolean';
    const answer = isKnown ? answers[value ? 0 : 1] : t('notKnown');
    const knownColor = value ? 'positive' : 'text';
    const color = isKnown ? knownColor : 'secondaryText';
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${answer}`}
            style={[
                styles.tile,
                isTextLarge && styles.wideTile,
                value && styles.yes,
                !isKnown && styles.notKnown,
            ]}
        >
            <Icon name={icon} size={22} color={color} />
            <View style={styles.texts}>
                <Text variant="caption" color="secondaryText">
                    {label}
                </Text>
                <Text variant="strong" color={color} style={styles.answer}>
                    {answer}
                </Text>
            </View>
        </View>
    );
}

export function AttributeTiles({ place }: { place: PlacePreview }): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation(['common', 'place']);
    const yesNo = [t('yes'), t('no')] as const;
    const permission = [t('place:allowed'), t('place:notAllowed')] as const;
    const renderTile = (
        name: 'firewood' | 'overnight' | 'dogsAllowed' | 'wheelchair' | 'lit',
        answers: TileProps['answers'],
    ): ReactElement => (
        <Tile
            icon={ATTRIBUTE_ICONS[name]}
            label={t(`attribute.${name}`)}
            value={place[name]}
            answers={answers}
        />
    );
    const isCostOnlyInText = place.free === null && !!place.costInfo;
    return (
        <View style={styles.grid}>
            {renderTile('firewood', yesNo)}
            {renderTile('overnight', permission)}
            {renderTile('dogsAllowed', permission)}
            {renderTile('wheelchair', yesNo)}
            <Tile
                icon={place.free ? ATTRIBUTE_ICONS.free : 'currency-eur'}
                label={t('place:cost')}
                value={isCostOnlyInText ? false : place.free}
                answers={[t('place:free'), t(isCostOnlyInText ? 'place:seeBelow' : 'place:paid')]}
            />
            <Tile
                icon="key-variant"
                label={t('place:key')}
                value={place.keysInfo ? false : null}
                answers={['', t('place:seeBelow')]}
            />
            {typeof place.lit === 'boolean' && renderTile('lit', yesNo)}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    tile: {
        flexBasis: '40%',
        flexGrow: 1,
        minHeight: 56,
        paddingLeft: 10,
        paddingRight: 4,
        paddingVertical: 6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: colors.fill,
    },
    wideTile: { flexBasis: '100%' },
    yes: { backgroundColor: colors.positiveSurface },
    notKnown: {
        backgroundColor: 'transparent',
        borderColor: colors.outline,
        borderStyle: 'dashed',
    },
    texts: { flex: 1 },
    answer: { fontSize: 15, lineHeight: 20 },
}));
