import {useTranslation} from 'react-i18next';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {formatDay, formatInstant} from './format';

/** `textOf(value)` puts a record's value into words: a text, a number, a date, an instant, a person, or a list of those. */
export const useValueText = () => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const textOf = (value) => {
        if (Array.isArray(value)) return textOf(value.map(textOf).join(', '));
        if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
        if (typeof value === 'number') return value.toLocaleString('en-US');
        if (!value) return t('common.nothing');
        if (typeof value === 'object') return value.text ?? value.name;
        if (/^\d{4}-\d\d-\d\d$/.test(value)) return formatDay(value, today);
        if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value)) return formatInstant(value, today);
        return nameOf(value) || value;
    };
    return textOf;
};
