import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZE, SPACE} from '@/constants/tokens';
import {formatSize} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {CAN_SHARE_FILES, openFile, shareFile} from '@/stores/files';
import {useUploadProgress} from '@/stores/outbox';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import ProgressBar from './ProgressBar';
import Row from './Row';
import Tap from './Tap';
import Thumbnail from './Thumbnail';

/** A file by name and size, with its upload's progress while it is queued. Pressing opens or saves it. */
const FileRow = ({file, isQueued = false, onPress, onRemove}) => {
    const {t} = useTranslation();
    const [open, isOpening] = useAction(() => openFile(file));
    const [share, isSharing] = useAction(() => shareFile(file));
    const progress = useUploadProgress(file.id);
    return (
        <Row gap="none">
            <Tap aria-label={file.name} aria-busy={isOpening} onPress={() => (onPress ?? open)()} style={styles.file}>
                <Thumbnail file={file} size={SIZE.button} />
                <Column fills gap="tiny">
                    <AppText variant="small" numberOfLines={2}>
                        {file.name}
                    </AppText>
                    <AppText variant="caption" tone="muted">
                        {isOpening || isSharing ? t('common.loading') : formatSize(file.sizeBytes)}
                    </AppText>
                    {isQueued && <ProgressBar label={file.name} fraction={file.attachment ? 1 : (progress ?? 0)} />}
                </Column>
            </Tap>
            {CAN_SHARE_FILES && !onRemove && (
                <IconButton
                    icon="share-outline"
                    tone="muted"
                    label={t('common.shareFile', {name: file.name})}
                    onPress={share}
                />
            )}
            {onRemove && (
                <IconButton
                    icon="close-circle"
                    tone="muted"
                    label={t('common.remove', {name: file.name})}
                    onPress={onRemove}
                />
            )}
        </Row>
    );
};

FileRow.propTypes = {
    file: PropTypes.object.isRequired,
    isQueued: PropTypes.bool,
    onPress: PropTypes.func,
    onRemove: PropTypes.func,
};

const styles = StyleSheet.create({file: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.gap}});

export default FileRow;
