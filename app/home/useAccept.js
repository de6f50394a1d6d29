import {useTranslation} from 'react-i18next';
import {useAction} from '@/helpers/useAction';
import {useIsOnline} from '@/stores/connection';
import {showBanner} from '@/stores/feedback';
import {acceptReports} from '@/stores/home';

/** `[accept(ids), isBusy]`. Only what did not go as asked is announced. */
export const useAccept = () => {
    const {t} = useTranslation();
    const isOnline = useIsOnline();
    return useAction(async (ids, submission) => {
        if (!isOnline) return showBanner({tone: 'warning', title: t('review.needsConnection')});
        const count = ids.length - (await acceptReports(ids, submission));
        if (count) showBanner({tone: 'warning', title: t('reviews.noLongerWaiting', {count})});
    });
};
