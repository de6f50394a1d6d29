import i18n from '@/locales';
import {confirm} from '@/stores/feedback';
import {countUnsent} from '@/stores/outbox';

/** Before a sign-out or a switch, which leave unsent work waiting on the device. */
export const confirmLeaving = async (question) => {
    const count = countUnsent();
    return !count || confirm({title: i18n.t('more.unsentTitle', {count}), ...question});
};
