import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import LinkedText from '@/components/LinkedText';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import {useToday} from '@/stores/clock';
import {formatMade} from './formatMade';
import ReportCard from './ReportCard';
import {describeUnchecked} from './unchecked';

/** The report that waits for review or was accepted, with what it left undone and the director's last word. */
const LastReport = ({task, report}) => {
    const {t} = useTranslation();
    const today = useToday();
    const unchecked = task.status === 'submitted' && describeUnchecked(task);
    return (
        <Section title={t('report.pending')}>
            <ReportCard task={task} report={report} caption={formatMade(report.madeAt, report.submittedAt, today)}>
                {unchecked && <Notice tone="warning" {...unchecked} />}
                {Boolean(report.reviewComment) && (
                    <Notice tone="success" icon="chatbubble-ellipses">
                        <LinkedText variant="small">{report.reviewComment}</LinkedText>
                    </Notice>
                )}
            </ReportCard>
        </Section>
    );
};

LastReport.propTypes = {task: PropTypes.object.isRequired, report: PropTypes.object.isRequired};

export default LastReport;
