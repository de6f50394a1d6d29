import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import LinkedText from '@/components/LinkedText';
import Row from '@/components/Row';
import {isLateReport} from '@/domain/taskResult';

const ReportCard = ({task, report, caption, children}) => {
    const {t} = useTranslation();
    const isLate = isLateReport(task, report);
    return (
        <Card>
            {(isLate || caption) && (
                <Row wraps>
                    {isLate && <Badge tone="error" icon="alert-circle" label={t('status.late')} />}
                    <AppText variant="small" tone="muted">
                        {caption}
                    </AppText>
                </Row>
            )}
            {Boolean(report.memo) && <LinkedText>{report.memo}</LinkedText>}
            <Attachments files={report.attachments} />
            {children}
        </Card>
    );
};

ReportCard.propTypes = {
    task: PropTypes.object.isRequired,
    report: PropTypes.object.isRequired,
    caption: PropTypes.string,
    children: PropTypes.node,
};

export default ReportCard;
