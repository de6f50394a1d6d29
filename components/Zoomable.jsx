import PropTypes from 'prop-types';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to pan. Unzoomed, a sideways drag calls `onSwipe(1 or -1)`. */
const Zoomable = ({frame: {width, height}, onSwipe, children}) => {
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

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
};

Zoomable.propTypes = {frame: PropTypes.object.isRequired, onSwipe: PropTypes.func.isRequired, children: PropTypes.node};

const styles = StyleSheet.create({content: {flex: 1, alignItems: 'center', justifyContent: 'center'}});

export default Zoomable;
