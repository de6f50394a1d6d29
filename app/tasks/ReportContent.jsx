import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Row from '@/components/Row';

const ReportContent = ({report}) => {
    const {t} = useTranslation();
    return (
        <Card>
            {report.late && (
                <Row>
                    <Badge tone="error" icon="alert-circle" label={t('status.late')} />
                </Row>
            )}
            {Boolean(report.memo) && <AppText selectable>{report.memo}</AppText>}
            <Attachments files={report.attachments} />
        </Card>
    );
};

ReportContent.propTypes = {report: PropTypes.object.isRequired};

export default ReportContent;
