import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Badge from '@/components/Badge';
import Card from '@/components/Card';
import Row from '@/components/Row';
import Thumbnail from '@/components/Thumbnail';
import {SIZE} from '@/constants/tokens';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';

const MOST_THUMBNAILS = 3;

const ReviewCard = ({task, report, authorName}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const hidden = report.attachments.length - MOST_THUMBNAILS;

    return (
        <Card stripe="accent" onPress={() => navigation.navigate('TaskDetail', {taskId: task.id})}>
            <AppText variant="strong" numberOfLines={2}>
                {task.title}
            </AppText>
            <Row wraps>
                <AppText
                    variant="small"
                    tone="muted"
                >{`${authorName} · ${formatInstant(report.submittedAt, today)}`}</AppText>
                {report.late && <Badge tone="error" icon="alert-circle" label={t('status.late')} />}
            </Row>
            {Boolean(report.memo) && (
                <AppText variant="small" numberOfLines={2}>
                    {report.memo}
                </AppText>
            )}
            {report.attachments.length > 0 && (
                <Row>
                    {report.attachments.slice(0, MOST_THUMBNAILS).map((file) => (
                        <Thumbnail key={file.id} file={file} size={SIZE.button} />
                    ))}
                    {hidden > 0 && <Badge label={`+${hidden}`} />}
                </Row>
            )}
        </Card>
    );
};

ReviewCard.propTypes = {
    task: PropTypes.object.isRequired,
    report: PropTypes.object.isRequired,
    authorName: PropTypes.string.isRequired,
};

export default memo(ReviewCard);
