import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Notice from '@/components/Notice';
import {LIMITS} from '@/domain/limits';
import {showBanner} from '@/stores/feedback';
import {sendToday} from '@/stores/rules';
import ActionButton from './ActionButton';

/** Offers today's tasks of those `groups` that were held back by something that has since been undone. */
const UnsentToday = ({groups = []}) => {
    const {t} = useTranslation();
    const unsent = groups.filter((group) => group.canSendToday).slice(0, LIMITS.pageSize);
    if (!unsent.length) return null;

    const send = async (submission) => {
        const {sent} = await sendToday(
            unsent.map(({id}) => id),
            submission,
        );
        showBanner({title: t('rules.sent', {count: sent})});
    };
    return (
        <Notice
            tone="warning"
            title={t('rules.unsent')}
            message={unsent.map(({template}) => template.title).join(', ')}
        >
            <ActionButton variant="primary" label={t('rules.sendToday')} action={send} />
        </Notice>
    );
};

UnsentToday.propTypes = {groups: PropTypes.array};

export default UnsentToday;
