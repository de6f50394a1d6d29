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
import {useNames} from '@/stores/members';
import Breakdown from './Breakdown';
import LineNotes from './LineNotes';

/** Without `onEdit` the line is final. */
const LineCard = ({line, onEdit}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {displayName, membershipId, excludedRecords} = line;
    const name = useNames()(membershipId) || displayName;

    return (
        <Card role="group" aria-label={name}>
            <Row gap="gap">
                <Avatar name={displayName} />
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
                            label={t('pay.set')}
                            onPress={() => navigation.navigate('InstructorDetail', {membershipId})}
                        />
                    </Row>
                </Notice>
            )}
            <LineNotes line={line} isDraft={Boolean(onEdit)} />
            <Breakdown line={line} />
        </Card>
    );
};

LineCard.propTypes = {line: PropTypes.object.isRequired, onEdit: PropTypes.func};

export default LineCard;
