import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinPages, usePhotos } from '../../providers/contentQueries';
import { createStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { ContentPlaceholder } from '../Reviews/ContentPlaceholder';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_THUMBNAIL_COUNT = 6;
const GUTTER = 3;

interface PhotosSectionProps extends PropsWithChildren {
    placeId: string;
    /** The user who may delete their photos in the viewer. */
    ownUid?: string;
}

/** A place's photos. It needs no account, so the web map mounts it too. */
export function PhotosSection({ placeId, ownUid, children }: PhotosSectionProps): ReactElement {
    const styles = useStyles();
    const { t } = useTranslation('content');
    const navigation = useNavigation();
    const query = usePhotos(placeId);
    const photos = joinPages(query.data).slice(0, MAX_THUMBNAIL_COUNT);
    const total = query.data?.pages[0].totalCount ?? 0;
    const hiddenCount = total - photos.length;
    return (
        <>
            <SectionTitle>{t('photos.title')}</SectionTitle>
            {photos.length === 0 ? (
                <ContentPlaceholder section="photos" query={query} />
            ) : (
                <View style={styles.grid}>
                    {photos.map(({ id, thumbnailUrl }, index) => (
                        <Touchable
                            key={id}
                            aria-label={t('photos.position', { position: index + 1, total })}
                            style={styles.cell}
                            onPress={() =>
                                navigation.navigate('PhotoViewer', { placeId, photoId: id, ownUid })
                            }
                        >
                            <View style={styles.tile}>
                                <Image
                                    source={thumbnailUrl}
                                    alt=""
                                    style={StyleSheet.absoluteFill}
                                />
                                {hiddenCount > 0 && index === photos.length - 1 && (
                                    <View style={styles.remainder}>
                                        <Text variant="title" color="onChrome">
                                            {`+${hiddenCount}`}
                                        </Text>
                                    </View>
                                )}
                            </View>
                        </Touchable>
                    ))}
                </View>
            )}
            {children}
        </>
    );
}

const useStyles = createStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
    cell: { width: '33.33%', padding: GUTTER },
    tile: {
        aspectRatio: 1,
        borderRadius: RADIUS,
        overflow: 'hidden',
        backgroundColor: colors.fill,
    },
    remainder: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.scrim,
    },
}));
