import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {contractPeriod} from '@/domain/contracts';
import {formatRate} from '../roster/PayFacts';

export const STATUS_TONES = {draft: 'muted', sent: 'warning', signed: 'success'};

const ContractCard = ({contract, isNamed = false}) => {
    const {t, i18n} = useTranslation();
    const navigation = useNavigation();
    const tone = STATUS_TONES[contract.status];
    const period = contractPeriod(contract, i18n.language);
    const [title, ...facts] = [isNamed && contract.instructorName, formatRate(contract), period].filter(Boolean);
    return (
        <Card stripe={tone} onPress={() => navigation.navigate('ContractDetail', {contractId: contract.id})}>
            <Row>
                <Column fills>
                    <AppText variant="strong">{title}</AppText>
                </Column>
                <Badge tone={tone} label={t(`contracts.status.${contract.status}`)} />
            </Row>
            <AppText variant="small" tone="muted">
                {facts.join('\n')}
            </AppText>
        </Card>
    );
};

ContractCard.propTypes = {contract: PropTypes.object.isRequired, isNamed: PropTypes.bool};

export default ContractCard;
