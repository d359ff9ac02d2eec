import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Size } from '../../domain/camera';
import type { Photo } from '../../providers/contentQueries';

const MAX_SCALE = 5;

interface ZoomablePhotoProps {
    photo: Photo;
    label: string;
    size: Size;
}

/** A pinch magnifies the photo around the fingers until they lift. */
export function ZoomablePhoto({ photo, label, size }: ZoomablePhotoProps): ReactElement {
    const scale = useSharedValue(1);
    const focus = useSharedValue({ x: 0, y: 0 });
    const { width, height } = size;
    const pinch = Gesture.Pinch()
        .onUpdate((event) => {
            scale.set(Math.min(MAX_SCALE, Math.max(1, event.scale)));
            if (event.numberOfPointers === 2) {
                focus.set({ x: event.focalX - width / 2, y: event.focalY - height / 2 });
            }
        })
        .onFinalize(() => scale.set(withTiming(1)));
    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: focus.get().x * (1 - scale.get()) },
            { translateY: focus.get().y * (1 - scale.get()) },
            { scale: scale.get() },
        ],
    }));
    return (
        <GestureDetector gesture={pinch} touchAction="pan-x">
            <View collapsable={false} style={[styles.page, { width, height }]}>
                <Animated.View style={[styles.fill, zoomStyle]}>
                    <Image
                        source={photo.url}
                        placeholder={{ uri: photo.thumbnailUrl }}
                        alt={label}
                        contentFit="contain"
                        placeholderContentFit="contain"
                        allowDownscaling={false}
                        style={styles.fill}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' }, fill: { flex: 1 } });
