import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {updateRule} from '@/stores/rules';
import PauseSheet from './PauseSheet';

const PauseButtons = ({rule}) => {
    const {t} = useTranslation();
    const [isPausing, setIsPausing] = useState(false);
    const [resume, isResuming] = useAction((submission) => updateRule(rule.id, {active: true}, submission));
    return (
        <>
            <FieldPair leastWidth={120}>
                <Button
                    variant="secondary"
                    icon={rule.active ? 'pause' : undefined}
                    label={t(rule.active ? 'rules.pause' : 'rules.changePause')}
                    onPress={() => setIsPausing(true)}
                />
                {!rule.active && <Button icon="play" label={t('rules.resume')} isBusy={isResuming} onPress={resume} />}
            </FieldPair>
            {isPausing && <PauseSheet rule={rule} onClose={() => setIsPausing(false)} />}
        </>
    );
};

PauseButtons.propTypes = {rule: PropTypes.object.isRequired};

export default PauseButtons;
