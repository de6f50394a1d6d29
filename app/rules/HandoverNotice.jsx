import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useNames} from '@/stores/members';
import {useHome} from '@/stores/home';
import HandoverSheet, {describeWork} from './HandoverSheet';

/** For the director: each removed instructor who left work behind, or only the one of `membershipId`. */
const HandoverNotice = ({membershipId}) => {
    const {t} = useTranslation();
    const nameOf = useNames();
    const handovers = useHome().data?.handovers ?? [];
    const [chosen, setChosen] = useState(null);

    return (
        <>
            {handovers
                .filter((handover) => !membershipId || handover.membershipId === membershipId)
                .map((handover) => (
                    <Notice
                        key={handover.membershipId}
                        tone="warning"
                        title={t('handover.title', {name: nameOf(handover.userId)})}
                        message={describeWork(t, handover)}
                    >
                        <Button
                            isCompact
                            label={t('handover.action')}
                            spokenLabel={t('handover.actionNamed', {name: nameOf(handover.userId)})}
                            onPress={() => setChosen(handover)}
                        />
                    </Notice>
                ))}
            {chosen && <HandoverSheet handover={chosen} onClose={() => setChosen(null)} />}
        </>
    );
};

HandoverNotice.propTypes = {membershipId: PropTypes.string};

export default HandoverNotice;
