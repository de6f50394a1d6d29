import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {useIsOnline} from '@/stores/connection';
import {reviewReport, useHome} from '@/stores/tasks';
import RedoSheet from './RedoSheet';

// The next report opens under the same finger, and a double tap must not accept it unseen.
const SETTLE_MS = 400;

const ReviewActions = ({report}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const waiting = useHome().data?.toReview.length;
    const [isAskingRedo, setIsAskingRedo] = useState(false);
    const [isSettled, setIsSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setIsSettled, SETTLE_MS, true);
        return () => clearTimeout(timer);
    }, []);

    const decide = async (decision) => {
        const taskId = await reviewReport(report, decision);
        if (!navigation.isFocused()) return;
        if (taskId) navigation.setParams({taskId});
        else navigation.goBack();
    };
    const [accept, isAccepting] = useAction(() => decide({result: 'accepted'}));
    const isDisabled = !isOnline || !isSettled;

    return (
        <>
            {(!isOnline || waiting > 1) && (
                <AppText variant="small" tone={isOnline ? 'muted' : 'warning'}>
                    {isOnline ? t('review.remaining', {count: waiting - 1}) : t('review.needsConnection')}
                </AppText>
            )}
            <FieldPair leastWidth={120}>
                <Button
                    variant="secondary"
                    label={t('review.redo')}
                    isDisabled={isDisabled || isAccepting}
                    onPress={() => setIsAskingRedo(true)}
                />
                <Button label={t('review.accept')} isDisabled={isDisabled} isBusy={isAccepting} onPress={accept} />
            </FieldPair>
            {isAskingRedo && <RedoSheet onSubmit={decide} onClose={() => setIsAskingRedo(false)} />}
        </>
    );
};

ReviewActions.propTypes = {report: PropTypes.object.isRequired};

export default ReviewActions;
