import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Card from '@/components/Card';
import {daysBetween} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {reopenDays} from '@/stores/rules';
import ActionRow from './ActionRow';

export const countDays = ({from, to}) => daysBetween(from, to) + 1;

export const describeClosure = (t, {from, to}, today) =>
    from === to
        ? formatDay(from, today)
        : t('closures.range', {from: formatDay(from, today), to: formatDay(to, today)});

const ClosureRow = ({closure}) => {
    const {t} = useTranslation();
    const what = describeClosure(t, closure, useToday());
    const undo = async (submission) => {
        await reopenDays(closure.id, submission);
        showBanner({title: t('closures.undone'), message: what});
    };
    return (
        <Card>
            <ActionRow
                title={what}
                note={t('closures.days', {count: countDays(closure)})}
                label={t('rules.undo')}
                spokenLabel={t('rules.undoNamed', {what})}
                action={undo}
            />
        </Card>
    );
};

ClosureRow.propTypes = {closure: PropTypes.object.isRequired};

export default ClosureRow;
