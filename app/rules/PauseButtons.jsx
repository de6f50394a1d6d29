import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {updateRuleGroup} from '@/stores/rules';
import {pausedIn} from './describe';
import PauseSheet, {pauseOf} from './PauseSheet';

const PauseButtons = ({group}) => {
    const {t} = useTranslation();
    const [isPausing, setIsPausing] = useState(false);
    const [resume, isResuming] = useAction((submission) =>
        updateRuleGroup(group.id, {active: true, expected: pauseOf(group)}, submission),
    );
    return (
        <>
            <FieldPair leastWidth={120}>
                <Button
                    variant="secondary"
                    icon={group.active ? 'pause' : undefined}
                    label={t(group.active ? 'rules.pause' : 'rules.changePause')}
                    onPress={() => setIsPausing(true)}
                />
                {pausedIn(group).length > 0 && (
                    <Button icon="play" label={t('rules.resume')} isBusy={isResuming} onPress={resume} />
                )}
            </FieldPair>
            {isPausing && <PauseSheet group={group} onClose={() => setIsPausing(false)} />}
        </>
    );
};

PauseButtons.propTypes = {group: PropTypes.object.isRequired};

export default PauseButtons;
