import {uncheckedOf} from '@/domain/tasks';
import i18n from '@/locales';

const MOST_NAMED = 5;

/** `{title, message}` about the sub-items that a report leaves unchecked, or null when there are none. */
export const describeUnchecked = (task) => {
    const texts = uncheckedOf(task).map((item) => item.text);
    if (!texts.length) return null;
    const named = texts.length > MOST_NAMED ? [...texts.slice(0, MOST_NAMED), '…'] : texts;
    return {title: i18n.t('report.unchecked', {count: texts.length}), message: named.join(', ')};
};
