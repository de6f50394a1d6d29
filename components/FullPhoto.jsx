import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, ScrollView, StyleSheet, View} from 'react-native';
import {SIZE, SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {isScrollCapture} from '@/domain/pictures';
import {formatError} from '@/helpers/format';
import {usePicture, usePictureSize} from '@/stores/files';
import AppText from './AppText';
import Button from './Button';
import Zoomable from './Zoomable';

/** A photo, as large as it fits. A scroll capture takes the width instead, and scrolls as its page did. */
const FullPhoto = ({photo, onSwipe}) => {
    const {t} = useTranslation();
    const colors = useColors();
    const [frame, setFrame] = useState({width: 0, height: 0});
    const source = usePicture(photo, 'full');
    const size = usePictureSize(source.data);
    const failed = [source, size].find(({error}) => error);

    const drawAt = (scale) => (
        <Image
            aria-label={photo.name}
            source={source.data}
            resizeMethod="none"
            style={{width: size.data.width * scale, height: size.data.height * scale, backgroundColor: colors.paper}}
        />
    );

    const draw = () => {
        if (failed)
            return (
                <>
                    <AppText tone="onStage">{formatError(failed.error)}</AppText>
                    <Button isCompact label={t('common.retry')} onPress={failed.refetch} />
                </>
            );
        if (!size.data) return <ActivityIndicator aria-hidden color={colors.onStage} />;
        const {width, height} = size.data;
        return isScrollCapture(size.data) ? (
            <ScrollView tabIndex={0}>{drawAt(Math.min(frame.width, SIZE.column) / width)}</ScrollView>
        ) : (
            <Zoomable frame={frame} onSwipe={onSwipe}>
                {drawAt(Math.min(frame.width / width, frame.height / height))}
            </Zoomable>
        );
    };

    return (
        <View
            style={styles.frame}
            onLayout={({nativeEvent: {layout}}) => setFrame({width: layout.width, height: layout.height})}
        >
            {draw()}
        </View>
    );
};

FullPhoto.propTypes = {photo: PropTypes.object.isRequired, onSwipe: PropTypes.func.isRequired};

const styles = StyleSheet.create({
    frame: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.gap, overflow: 'hidden'},
});

export default FullPhoto;
