import PropTypes from 'prop-types';
import {Image, StyleSheet, View} from 'react-native';
import {RADIUS, SIZE} from '@/constants/tokens';
import {useColors, useStyles} from '@/context/theme';
import {usePicture} from '@/stores/files';
import Icon from './Icon';

const Picture = ({file}) => {
    const {data: source} = usePicture(file, 'thumbnail');
    const {paper} = useColors();
    return source ? (
        <Image source={source} resizeMethod="resize" style={[StyleSheet.absoluteFill, {backgroundColor: paper}]} />
    ) : (
        <Icon name="image-outline" tone="muted" />
    );
};

Picture.propTypes = {file: PropTypes.object.isRequired};

/** A photo's small image, or an icon for any other file. */
const Thumbnail = ({file, size = SIZE.thumbnail}) => {
    const styles = useStyles(makeStyles);
    return (
        <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
            {file.kind === 'image' ? <Picture file={file} /> : <Icon name="document-text-outline" tone="muted" />}
        </View>
    );
};

Thumbnail.propTypes = {file: PropTypes.object.isRequired, size: PropTypes.number};

const makeStyles = (colors) =>
    StyleSheet.create({
        frame: {
            alignItems: 'center',
            justifyContent: 'center',
            overflow: 'hidden',
            borderRadius: RADIUS.small,
            backgroundColor: colors.well,
        },
    });

export default Thumbnail;
