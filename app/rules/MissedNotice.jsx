import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useAction} from '@/helpers/useAction';
import {confirm, showBanner} from '@/stores/feedback';
import {clearMissed} from '@/stores/rules';

const MissedNotice = ({rule: {id, missedCount: count}}) => {
    const {t} = useTranslation();
    const [clear, isBusy] = useAction(async (submission) => {
        const {cleared} = await clearMissed(id, submission);
        showBanner({title: t('rules.cleared', {count: cleared})});
    });
    const handleClear = async () => {
        const question = {
            title: t('rules.clearTitle', {count}),
            message: t('rules.clearNote'),
            label: t('rules.clear'),
        };
        if (await confirm(question)) await clear();
    };
    return (
        <Notice tone="warning" title={t('rules.missed', {count})}>
            <Button isCompact label={t('rules.clearMissed')} isBusy={isBusy} onPress={handleClear} />
        </Notice>
    );
};

MissedNotice.propTypes = {rule: PropTypes.object.isRequired};

export default MissedNotice;
