import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import {useMember} from '@/stores/members';
import PayFacts from './PayFacts';

const OwnPay = ({membershipId}) => {
    const {t} = useTranslation();
    const query = useMember(membershipId);
    return (
        <Section title={t('pay.title')}>
            <Loaded query={query}>
                {(member) => (
                    <Card>
                        <PayFacts member={member} />
                    </Card>
                )}
            </Loaded>
            <AppText variant="small" tone="muted">
                {t('pay.ownNote')}
            </AppText>
        </Section>
    );
};

OwnPay.propTypes = {membershipId: PropTypes.string.isRequired};

export default OwnPay;
