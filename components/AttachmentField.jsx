import PropTypes from 'prop-types';
import {useEffect, useRef} from 'react';
import {LIMITS} from '@/domain/limits';
import {uploadFrom} from '@/stores/attachments';
import AttachButtons from './AttachButtons';
import Attachments from './Attachments';
import Column from './Column';
import Labelled from './Labelled';

/** A form's attachments. Each is uploaded as it is picked, so the form should not save while `onBusy` says true. */
const AttachmentField = ({label, hint, error, value, onChange, onBusy}) => {
    // Files arrive one by one, and another may be removed in between.
    const latest = useRef(value);
    useEffect(() => {
        latest.current = value;
    }, [value]);
    const change = (files) => onChange((latest.current = files));
    const room = LIMITS.attachments - value.length;

    return (
        <Labelled label={label} hint={hint} error={error}>
            <Column gap="small">
                <AttachButtons
                    isFull={room <= 0}
                    onAttach={(source) => uploadFrom(source, room, (file) => change([...latest.current, file]))}
                    onBusy={onBusy}
                />
                <Attachments files={value} onRemove={({id}) => change(value.filter((file) => file.id !== id))} />
            </Column>
        </Labelled>
    );
};

AttachmentField.propTypes = {
    label: PropTypes.string,
    hint: PropTypes.string,
    error: PropTypes.string,
    value: PropTypes.array.isRequired,
    onChange: PropTypes.func.isRequired,
    onBusy: PropTypes.func,
};

export default AttachmentField;
