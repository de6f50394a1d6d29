import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Card from '@/components/Card';
import FieldPair from '@/components/FieldPair';
import Section from '@/components/Section';
import BankSheet from './BankSheet';
import PayFacts from './PayFacts';
import PaySheet from './PaySheet';

const MemberPay = ({member}) => {
    const {t} = useTranslation();
    const [open, setOpen] = useState(null);
    const close = () => setOpen(null);
    const payLabel = t(member.payRates.length ? 'pay.change' : 'pay.set');
    const bankLabel = t(member.bankMasked ? 'pay.changeBank' : 'pay.setBank');

    return (
        <Section title={t('pay.title')}>
            <Card>
                <PayFacts member={member} onCorrect={(rate) => setOpen({rate})} />
                <FieldPair leastWidth={130}>
                    <Button isCompact variant="secondary" label={payLabel} onPress={() => setOpen('pay')} />
                    <Button isCompact variant="secondary" label={bankLabel} onPress={() => setOpen('bank')} />
                </FieldPair>
            </Card>
            {open === 'pay' && <PaySheet title={payLabel} member={member} onClose={close} />}
            {open?.rate && <PaySheet title={t('pay.correct')} member={member} rate={open.rate} onClose={close} />}
            {open === 'bank' && <BankSheet title={bankLabel} member={member} onClose={close} />}
        </Section>
    );
};

MemberPay.propTypes = {member: PropTypes.object.isRequired};

export default MemberPay;
