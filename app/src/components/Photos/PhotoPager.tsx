import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/camera';
import type { Photo } from '../../providers/contentQueries';
import { IconButton } from '../ui/IconButton';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoPagerProps {
    photos: readonly Photo[];
    totalCount: number;
    index: number;
    onChangeIndex: (index: number) => void;
    onEndReached: () => void;
}

/** Pages by swipe, and by buttons for gloves, screen readers and a mouse. */
export function PhotoPager({
    photos,
    totalCount,
    index,
    onChangeIndex,
    onEndReached,
}: PhotoPagerProps): ReactElement {
    const { t } = useTranslation('content');
    const listRef = useRef<FlatList<Photo>>(null);
    const [size, setSize] = useState<Size | null>(null);
    const scrollBy = (step: number): void =>
        listRef.current?.scrollToIndex({ index: index + step, animated: false });
    return (
        <View
            style={styles.pager}
            onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        >
            {size && (
                <FlatList
                    // A new width needs a new scroll offset for the same photo.
                    key={size.width}
                    ref={listRef}
                    data={photos}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    initialScrollIndex={index}
                    initialNumToRender={1}
                    windowSize={3}
                    getItemLayout={(_data, itemIndex) => ({
                        index: itemIndex,
                        length: size.width,
                        offset: size.width * itemIndex,
                    })}
                    onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
                        if (Math.abs(layoutMeasurement.width - size.width) < 1) {
                            onChangeIndex(Math.max(0, Math.round(contentOffset.x / size.width)));
                        }
                    }}
                    onEndReached={onEndReached}
                    renderItem={({ item, index: itemIndex }) => (
                        <ZoomablePhoto
                            photo={item}
                            size={size}
                            label={t('photos.position', {
                                position: itemIndex + 1,
                                total: totalCount,
                            })}
                        />
                    )}
                />
            )}
            {index > 0 && (
                <View style={styles.previous}>
                    <IconButton
                        icon="chevron-left"
                        label={t('photos.previous')}
                        variant="map"
                        onPress={() => scrollBy(-1)}
                    />
                </View>
            )}
            {index < photos.length - 1 && (
                <View style={styles.next}>
                    <IconButton
                        icon="chevron-right"
                        label={t('photos.next')}
                        variant="map"
                        onPress={() => scrollBy(1)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
    previous: { position: 'absolute', bottom: 16, left: 16 },
    next: { position: 'absolute', bottom: 16, right: 16 },
});
