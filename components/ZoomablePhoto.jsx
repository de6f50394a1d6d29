import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useColors} from '@/context/theme';
import {formatError} from '@/helpers/format';
import {usePicture} from '@/stores/files';
import AppText from './AppText';
import Button from './Button';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to pan. Unzoomed, a sideways drag calls `onSwipe(1 or -1)`. */
const ZoomablePhoto = ({photo, onSwipe}) => {
    const {t} = useTranslation();
    const colors = useColors();
    const {width, height} = useWindowDimensions();
    const {data: source, error, refetch} = usePicture(photo, 'full');
    const scale = useSharedValue(1);
    const x = useSharedValue(0);
    const y = useSharedValue(0);

    const settle = (zoom) => {
        'worklet';
        const [reachX, reachY] = [(width * (zoom - 1)) / 2, (height * (zoom - 1)) / 2];
        scale.set(withTiming(zoom));
        x.set(withTiming(clamp(x.get(), -reachX, reachX)));
        y.set(withTiming(clamp(y.get(), -reachY, reachY)));
    };
    const pinch = Gesture.Pinch()
        .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MOST_ZOOM)))
        .onEnd(() => settle(scale.get()));
    const pan = Gesture.Pan()
        .onChange((event) => {
            x.set(x.get() + event.changeX);
            if (scale.get() > 1) y.set(y.get() + event.changeY);
        })
        .onEnd((event) => {
            if (scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE)
                scheduleOnRN(onSwipe, -Math.sign(event.translationX));
            settle(scale.get());
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(20)
        .onEnd(() => settle(scale.get() > 1 ? 1 : TAP_ZOOM));
    const moved = useAnimatedStyle(() => ({
        transform: [{translateX: x.get()}, {translateY: y.get()}, {scale: scale.get()}],
    }));

    if (error) {
        return (
            <View style={styles.frame}>
                <AppText tone="onStage">{formatError(error)}</AppText>
                <Button isCompact label={t('common.retry')} onPress={refetch} />
            </View>
        );
    }
    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View collapsable={false} style={styles.frame}>
                <ActivityIndicator aria-hidden color={colors.onStage} animating={!source} />
                {source && (
                    <Animated.Image
                        aria-label={photo.name}
                        source={source}
                        resizeMode="contain"
                        style={[StyleSheet.absoluteFill, moved]}
                    />
                )}
            </View>
        </GestureDetector>
    );
};

ZoomablePhoto.propTypes = {photo: PropTypes.object.isRequired, onSwipe: PropTypes.func.isRequired};

const styles = StyleSheet.create({
    frame: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, overflow: 'hidden'},
});

export default ZoomablePhoto;
