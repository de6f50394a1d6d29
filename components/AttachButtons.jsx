import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatError} from '@/helpers/format';
import {openDeviceSettings} from '@/stores/attachments';
import Button from './Button';
import FieldPair from './FieldPair';
import Notice from './Notice';
import Row from './Row';

const SOURCES = {camera: 'camera-outline', library: 'images-outline', files: 'attach-outline'};

/** Camera, Photos and Files, with why `onAttach(source)` failed. `onBusy` hears when it starts and ends. */
const AttachButtons = ({isFull, onAttach, onBusy}) => {
    const {t} = useTranslation();
    const [error, setError] = useState(null);
    const [busySource, setBusySource] = useState(null);

    const attach = async (source) => {
        setError(null);
        setBusySource(source);
        onBusy?.(true);
        await onAttach(source).catch(setError);
        setBusySource(null);
        onBusy?.(false);
    };

    return (
        <>
            <FieldPair leastWidth={100}>
                {Object.entries(SOURCES).map(([source, icon]) => (
                    <Button
                        key={source}
                        isCompact
                        variant="secondary"
                        icon={icon}
                        label={t(`report.${source}`)}
                        isBusy={busySource === source}
                        isDisabled={Boolean(busySource) || isFull}
                        onPress={() => attach(source)}
                    />
                ))}
            </FieldPair>
            {error && (
                <Notice tone="error" message={formatError(error)}>
                    {error.code === 'permission_denied' && (
                        <Row wraps>
                            <Button
                                variant="plain"
                                label={t('report.pickFile')}
                                isCompact
                                onPress={() => attach('files')}
                            />
                            <Button
                                variant="plain"
                                label={t('report.openSettings')}
                                isCompact
                                onPress={openDeviceSettings}
                            />
                        </Row>
                    )}
                </Notice>
            )}
        </>
    );
};

AttachButtons.propTypes = {
    isFull: PropTypes.bool.isRequired,
    onAttach: PropTypes.func.isRequired,
    onBusy: PropTypes.func,
};

export default AttachButtons;
