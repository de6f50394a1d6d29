import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Fact from '@/components/Fact';
import {formatPhone} from '@/domain/inputs/phone';
import {dateOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import PhoneSheet from './PhoneSheet';

/** How to reach a member, for the director and for that member. Either can correct the phone number. */
const MemberFacts = ({member}) => {
    const {t} = useTranslation();
    const [isEditing, setIsEditing] = useState(false);
    const {email, phone, joinedAt} = member;
    return (
        <Card>
            {Boolean(email) && <Fact label={t('common.email')} value={email} />}
            <Fact label={t('common.phone')} value={phone ? formatPhone(phone) : t('roster.noPhone')} />
            {Boolean(joinedAt) && <Fact label={t('roster.joined')} value={formatDate(dateOf(joinedAt), 'fullDate')} />}
            <Button variant="plain" label={t('roster.changePhone')} onPress={() => setIsEditing(true)} />
            {isEditing && <PhoneSheet member={member} onClose={() => setIsEditing(false)} />}
        </Card>
    );
};

MemberFacts.propTypes = {member: PropTypes.object.isRequired};

export default MemberFacts;
