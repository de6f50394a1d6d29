import {wasDelayed} from '@/domain/taskTimeline';
import {formatInstant} from '@/helpers/format';
import i18n from '@/locales';

/** When something was made on the device, and when it arrived where that was much later. */
export const formatMade = (madeAt, arrivedAt, today) => {
    const made = formatInstant(madeAt ?? arrivedAt, today);
    return wasDelayed(madeAt, arrivedAt)
        ? i18n.t('report.madeAndArrived', {made, arrived: formatInstant(arrivedAt, today)})
        : made;
};
