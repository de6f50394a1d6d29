import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import Notice from '@/components/Notice';
import {useNames} from '@/stores/members';
import {forgetLastSave, useLastSave} from '@/stores/rules';

/** A save for several instructors opens the first one's rule. This says that there are more. */
const SavedNotice = ({ruleId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const nameOf = useNames();
    const {ruleId: savedId, assigneeIds} = useLastSave();
    useEffect(() => navigation.addListener('beforeRemove', forgetLastSave), [navigation]);
    if (savedId !== ruleId || assigneeIds.length < 2) return null;

    return (
        <Notice
            tone="success"
            title={t('rules.madeSeveral', {count: assigneeIds.length})}
            message={t('rules.madeSeveralNote', {names: assigneeIds.map(nameOf).join(', ')})}
        >
            <Button
                isCompact
                variant="plain"
                label={t('rules.seeAll')}
                onPress={() => navigation.popTo('Tabs', {screen: 'Tasks', params: {view: 'recurring'}})}
            />
        </Notice>
    );
};

SavedNotice.propTypes = {ruleId: PropTypes.string.isRequired};

export default SavedNotice;
