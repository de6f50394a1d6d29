import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Section from '@/components/Section';
import {countDays, isWithin} from '@/domain/dateRanges';
import {holidayOn, holidaysFrom} from '@/domain/holidays';
import {datesFrom} from '@/domain/time';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {closeDays} from '@/stores/rules';
import ActionButton from './ActionButton';
import ActionRow, {ActionRows} from './ActionRow';
import {describeRange} from './describe';

const OFFERED = 4;

const datesOf = (range) => datesFrom(range.from, countDays(range));

/** Academies often teach on holidays, so each is offered, and none is closed by itself. */
const ComingHolidays = ({closures}) => {
    const {t, i18n} = useTranslation();
    const today = useToday();
    const open = holidaysFrom(today).filter((range) => !datesOf(range).every((date) => isWithin(closures, date)));
    if (!open.length) return null;

    const drawHoliday = (range) => {
        const what = describeRange(range, today);
        const names = new Set(datesOf(range).map((date) => holidayOn(date, i18n.language)));
        const close = async (submission) => {
            await closeDays(range, submission);
            showBanner({title: t('closures.saved'), message: what});
        };
        return (
            <ActionRow key={range.from} title={what} note={[...names].join(', ')}>
                <ActionButton
                    label={t('closures.close')}
                    spokenLabel={t('closures.closeNamed', {what})}
                    action={close}
                />
            </ActionRow>
        );
    };
    return (
        <Section title={t('closures.holidays')}>
            <ActionRows>{open.slice(0, OFFERED).map(drawHoliday)}</ActionRows>
        </Section>
    );
};

ComingHolidays.propTypes = {closures: PropTypes.array.isRequired};

export default ComingHolidays;
