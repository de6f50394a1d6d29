import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '@/components/Button';
import ChoiceField from '@/components/ChoiceField';
import FieldPair from '@/components/FieldPair';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import SubmitButton from '@/components/SubmitButton';
import {CONTRACT_LANGUAGES, startingTerms} from '@/domain/contracts';
import {contractInput, contractPatchInput} from '@/domain/inputs/contracts';
import {rateIn} from '@/domain/members';
import {useAction} from '@/helpers/useAction';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {useToday} from '@/stores/clock';
import {createContract, generatePdf, updateContract} from '@/stores/contracts';
import PayFields, {payValues} from '../roster/PayFields';

const valuesOf = (contract) => ({
    membershipId: contract.membershipId ?? '',
    startDate: contract.startDate,
    endDate: contract.endDate ?? '',
    ...payValues(contract),
    weeklyHours: String(contract.weeklyHours ?? ''),
    duties: contract.duties ?? '',
    terms: contract.terms ?? startingTerms(contract.language),
    language: contract.language,
});

const ContractForm = ({title, draft, instructors, membershipId}) => {
    const {t, i18n} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const wantsPdf = useRef(false);
    const payOn = (date, id) =>
        payValues(rateIn(instructors.find((member) => member.id === id)?.payRates ?? [], (date || today).slice(0, 7)));

    const [generate] = useAction(generatePdf);

    // The draft is saved by now. If its PDF fails, the preview offers Generate PDF again.
    const handleDone = async (contract) => {
        if (wantsPdf.current) await generate(contract);
        if (navigation.isFocused()) navigation.popTo('ContractDetail', {contractId: contract.id});
    };
    const form = useRecordForm({
        record: draft,
        blank: valuesOf({membershipId, ...payOn(today, membershipId), startDate: today, language: i18n.language}),
        valuesOf,
        schema: contractInput,
        editSchema: contractPatchInput,
        create: createContract,
        update: updateContract,
        describe: {
            payType: (type) => t(`pay.types.${type}`),
            language: (language) => t(`more.languages.${language}`),
        },
        onDone: handleDone,
    });
    useLeaveGuard(form);

    const submit = (withPdf) => {
        wantsPdf.current = withPdf;
        form.submit();
    };

    /** Changes a field, and with it those of `startsOf(value)` that still hold what it last gave them. */
    const leading = (name, startsOf) => (value) => {
        const before = startsOf(form.getValues(name));
        const isUntouched = Object.keys(before).every((field) => form.getValues(field).trim() === before[field].trim());
        for (const [field, next] of Object.entries({...(isUntouched && startsOf(value)), [name]: value})) {
            form.setValue(field, next, {shouldDirty: true});
            form.clearErrors([field, 'root']);
        }
    };

    return (
        <Screen
            title={title}
            footer={<SubmitButton form={form} label={t('contracts.generate')} onPress={() => submit(true)} />}
            actions={
                <Button
                    variant="plain"
                    isCompact
                    label={t('contracts.saveDraft')}
                    isDisabled={form.isSubmitting}
                    onPress={() => submit(false)}
                />
            }
        >
            <FormField
                form={form}
                name="membershipId"
                as={ChoiceField}
                label={t('common.instructor')}
                options={instructors.map(({id, label}) => ({value: id, label}))}
                onChange={leading('membershipId', (id) => payOn(form.getValues('startDate'), id))}
            />
            <FieldPair leastWidth={160}>
                <FormField
                    form={form}
                    name="startDate"
                    as={PickerField}
                    label={t('contracts.startDate')}
                    onChange={leading('startDate', (date) => payOn(date, form.getValues('membershipId')))}
                />
                <FormField form={form} name="endDate" as={PickerField} isClearable label={t('contracts.endDate')} />
            </FieldPair>
            <PayFields form={form} />
            <FormField
                form={form}
                name="weeklyHours"
                kind="decimal"
                label={t('contracts.weeklyHours')}
                placeholder={t('contracts.hoursExample')}
            />
            <FormField
                form={form}
                name="duties"
                kind="long"
                label={t('contracts.duties')}
                placeholder={t('contracts.dutiesExample')}
            />
            <FormField
                form={form}
                name="language"
                as={Segmented}
                label={t('contracts.language')}
                options={CONTRACT_LANGUAGES.map((value) => ({value, label: t(`more.languages.${value}`)}))}
                onChange={leading('language', (language) => ({terms: startingTerms(language)}))}
            />
            <FormField
                form={form}
                name="terms"
                kind="long"
                label={t('contracts.terms')}
                hint={t('contracts.termsHint')}
                style={styles.terms}
            />
        </Screen>
    );
};

ContractForm.propTypes = {
    title: PropTypes.string.isRequired,
    draft: PropTypes.object,
    instructors: PropTypes.array.isRequired,
    membershipId: PropTypes.string,
};

const styles = StyleSheet.create({terms: {minHeight: 200}});

export default ContractForm;
