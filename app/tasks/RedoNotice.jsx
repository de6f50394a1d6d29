import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import LinkedText from '@/components/LinkedText';
import Notice from '@/components/Notice';

const RedoNotice = ({comment}) => {
    const {t} = useTranslation();
    return (
        <Notice tone="warning" icon="pin" title={t('report.redoComment')}>
            <LinkedText variant="small">{comment}</LinkedText>
        </Notice>
    );
};

RedoNotice.propTypes = {comment: PropTypes.string.isRequired};

export default RedoNotice;
