import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {useIsOnline} from '@/stores/connection';
import {reviewReport, useHome} from '@/stores/home';
import RedoSheet from './RedoSheet';

const ReviewActions = ({report}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const waiting = useHome().data?.toReview.length;
    const [isAskingRedo, setIsAskingRedo] = useState(false);

    const decide = async (decision, submission) => {
        const taskId = await reviewReport(report, decision, submission);
        if (!navigation.isFocused()) return;
        if (taskId) navigation.setParams({taskId});
        else navigation.goBack();
    };
    const [accept, isAccepting] = useAction((submission) => decide({result: 'accepted'}, submission));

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
                    isDisabled={!isOnline || isAccepting}
                    onPress={() => setIsAskingRedo(true)}
                />
                <Button label={t('review.accept')} isDisabled={!isOnline} isBusy={isAccepting} onPress={accept} />
            </FieldPair>
            {isAskingRedo && <RedoSheet onSubmit={decide} onClose={() => setIsAskingRedo(false)} />}
        </>
    );
};

ReviewActions.propTypes = {report: PropTypes.object.isRequired};

export default ReviewActions;
