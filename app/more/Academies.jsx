import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SubmitButton from '@/components/SubmitButton';
import {codeInput} from '@/domain/inputs/accounts';
import {useAppForm} from '@/helpers/useAppForm';
import {showBanner} from '@/stores/feedback';
import {joinAnother, useAcademies} from '@/stores/signIn';
import CodeField from '../account/CodeField';
import AcademyRow from './AcademyRow';

const drawAcademies = (academies) => (
    <Column>
        {academies.map((academy) => (
            <AcademyRow key={academy.id} academy={academy} />
        ))}
    </Column>
);

const Academies = () => {
    const {t} = useTranslation();
    const handleDone = ({name, status}) => {
        form.reset();
        showBanner({title: name, message: t(status === 'active' ? 'more.academies.joined' : 'more.academies.asked')});
    };
    const form = useAppForm({defaults: {code: ''}, schema: codeInput, onSubmit: joinAnother, onDone: handleDone});

    return (
        <Screen title={t('more.academies.title')}>
            <Loaded query={useAcademies()}>{drawAcademies}</Loaded>
            <Section title={t('more.academies.joinAnother')}>
                <CodeField form={form} onSubmitEditing={form.submit} />
                <SubmitButton form={form} isCompact label={t('account.join')} isDisabled={!form.isDirty} />
            </Section>
        </Screen>
    );
};

export default Academies;
