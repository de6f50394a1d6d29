import {useTranslation} from 'react-i18next';
import Section from '@/components/Section';
import SettingRow from '@/components/SettingRow';
import {useAction} from '@/helpers/useAction';
import {usePolishing} from '@/stores/postings';

/** Switching on brings the button back, which asks for consent again. Switching off withdraws the consent. */
const PolishSwitch = () => {
    const {t} = useTranslation();
    const {isOffered, hasConsent, setOffered} = usePolishing();
    const [handleChange] = useAction(setOffered);
    const state = hasConsent ? 'agreed' : isOffered ? 'asks' : 'off';
    return (
        <Section title={t('polish.privacy')}>
            <SettingRow
                icon="sparkles-outline"
                label={t('polish.setting')}
                note={t(`polish.states.${state}`)}
                value={isOffered}
                onChange={handleChange}
            />
        </Section>
    );
};

export default PolishSwitch;
