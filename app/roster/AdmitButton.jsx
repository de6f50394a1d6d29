import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import {useAction} from '@/helpers/useAction';
import {admitMember} from '@/stores/members';

const AdmitButton = ({member, ...rest}) => {
    const {t} = useTranslation();
    const [admit, isBusy] = useAction((submission) => admitMember(member.id, submission));
    return <Button label={t('roster.admit')} isBusy={isBusy} onPress={admit} {...rest} />;
};

AdmitButton.propTypes = {member: PropTypes.object.isRequired};

export default AdmitButton;
