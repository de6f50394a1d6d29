import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';
import {useAction} from '@/helpers/useAction';
import {shareFile} from '@/stores/files';
import AppText from './AppText';
import FeedbackHost from './FeedbackHost';
import FullPhoto from './FullPhoto';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';

const PhotoViewer = ({photos, firstId, onClose}) => {
    const {t} = useTranslation();
    const styles = useStyles(makeStyles);
    const insets = useSafeAreaInsets();
    const [index, setIndex] = useState(() => photos.findIndex(({id}) => id === firstId));
    const photo = photos[index];
    const [save] = useAction(() => shareFile(photo));
    const step = (by) => setIndex((index + by + photos.length) % photos.length);

    return (
        <Overlay label={t('report.photos')} onClose={onClose}>
            <GestureHandlerRootView style={[styles.stage, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
                <Row style={styles.bar}>
                    <IconButton icon="close" tone="onStage" label={t('common.close')} onPress={onClose} />
                    <AppText tone="onStage" numberOfLines={1} style={styles.name}>
                        {photo.name}
                    </AppText>
                    <IconButton icon="download-outline" tone="onStage" label={t('common.download')} onPress={save} />
                </Row>
                <FullPhoto key={photo.id} photo={photo} onSwipe={step} />
                <FeedbackHost />
                {photos.length > 1 && (
                    <Row isSpread style={styles.bar}>
                        <IconButton
                            icon="chevron-back"
                            tone="onStage"
                            label={t('common.previous')}
                            onPress={() => step(-1)}
                        />
                        <AppText tone="onStage">{`${index + 1} / ${photos.length}`}</AppText>
                        <IconButton
                            icon="chevron-forward"
                            tone="onStage"
                            label={t('common.next')}
                            onPress={() => step(1)}
                        />
                    </Row>
                )}
            </GestureHandlerRootView>
        </Overlay>
    );
};

PhotoViewer.propTypes = {
    photos: PropTypes.array.isRequired,
    firstId: PropTypes.string.isRequired,
    onClose: PropTypes.func.isRequired,
};

const makeStyles = (colors) =>
    StyleSheet.create({
        stage: {flex: 1, backgroundColor: colors.stage},
        bar: {padding: SPACE.small},
        name: {flex: 1, textAlign: 'center'},
    });

export default PhotoViewer;
