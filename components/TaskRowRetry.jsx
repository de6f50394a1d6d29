import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/helpers/useAction';
import {retryUpload} from '@/stores/drafts';
import Button from './Button';

/** Sends a report or a comment again, after its upload gave up. */
const TaskRowRetry = ({item}) => {
    const {t} = useTranslation();
    const [retry] = useAction(() => retryUpload(item));
    return <Button isCompact variant="danger" icon="refresh" label={t('status.uploadFailed')} onPress={retry} />;
};

TaskRowRetry.propTypes = {item: PropTypes.object.isRequired};

export default TaskRowRetry;
