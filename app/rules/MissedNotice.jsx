import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useAction} from '@/helpers/useAction';
import {confirm, showBanner} from '@/stores/feedback';
import {clearMissed} from '@/stores/rules';

export const ClearMissedButton = ({id}) => {
    const {t} = useTranslation();
    const [clear, isBusy] = useAction(async (submission) => {
        const {cleared} = await clearMissed(id, submission);
        showBanner({title: t('rules.cleared', {count: cleared})});
    });
    const handleClear = async () => {
        if (await confirm({title: t('rules.clearTitle'), message: t('rules.clearNote'), label: t('rules.clear')}))
            await clear();
    };
    return <Button variant="plain" isCompact label={t('rules.clearMissed')} isBusy={isBusy} onPress={handleClear} />;
};

ClearMissedButton.propTypes = {id: PropTypes.string.isRequired};

const MissedNotice = ({group: {id, overdueCount}}) => {
    const {t} = useTranslation();
    return (
        <Notice tone="warning" title={t('rules.missed', {count: overdueCount})}>
            <ClearMissedButton id={id} />
        </Notice>
    );
};

MissedNotice.propTypes = {group: PropTypes.object.isRequired};

export default MissedNotice;
