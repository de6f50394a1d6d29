import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import {lacksPay} from '@/domain/pay';
import Breakdown from './Breakdown';

/** Without `onEdit` the line is final. */
const LineCard = ({line, onEdit}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {displayName: name, membershipId, excludedRecords} = line;

    return (
        <Card role="group" aria-label={name}>
            <Row gap="gap">
                <Avatar name={name} />
                <Column fills gap="none">
                    <AppText variant="strong">{name}</AppText>
                    {excludedRecords > 0 && (
                        <AppText variant="small" tone="warning">
                            {t('payroll.excludedHere', {count: excludedRecords})}
                        </AppText>
                    )}
                </Column>
                {onEdit && (
                    <Button
                        isCompact
                        variant="secondary"
                        label={t('common.edit')}
                        spokenLabel={t('payroll.editOf', {name})}
                        onPress={() => onEdit(line)}
                    />
                )}
            </Row>
            {onEdit && !line.payType && (
                <Notice tone={lacksPay(line) ? 'warning' : 'muted'} title={t('payroll.noPay')}>
                    <Row>
                        <Button
                            isCompact
                            label={t('payroll.setPay')}
                            onPress={() => navigation.navigate('InstructorDetail', {membershipId})}
                        />
                    </Row>
                </Notice>
            )}
            <Breakdown line={line} />
        </Card>
    );
};

LineCard.propTypes = {line: PropTypes.object.isRequired, onEdit: PropTypes.func};

export default LineCard;
