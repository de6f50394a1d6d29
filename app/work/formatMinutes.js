import i18n from '@/locales';

/** "2 h 10 min", "2 h" or "10 min". */
export const formatMinutes = (total) => {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    return [hours && i18n.t('work.hours', {hours}), (minutes || !hours) && i18n.t('work.minutes', {minutes})]
        .filter(Boolean)
        .join(' ');
};
