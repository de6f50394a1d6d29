import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import DeleteButton from '@/components/DeleteButton';
import FormField from '@/components/FormField';
import LoadingScreen from '@/components/LoadingScreen';
import Screen from '@/components/Screen';
import SubmitButton from '@/components/SubmitButton';
import {postingInput, postingPatchInput} from '@/domain/inputs/postings';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {createPosting, deletePosting, updatePosting, usePosting} from '@/stores/postings';
import BodyField from './BodyField';
import {FACTS} from './postingText';
import TextActions from './TextActions';

const valuesOf = (posting) =>
    Object.fromEntries(Object.keys(postingInput.shape).map((name) => [name, posting[name] ?? '']));

const PostingForm = ({posting}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const form = useRecordForm({
        record: posting,
        blank: valuesOf({}),
        valuesOf,
        schema: postingInput,
        editSchema: postingPatchInput,
        create: createPosting,
        update: updatePosting,
        onDone: () => navigation.popTo('Postings'),
    });
    useLeaveGuard(form);

    return (
        <Screen
            title={t(posting ? 'postings.edit' : 'postings.new')}
            actions={
                posting && (
                    <DeleteButton
                        form={form}
                        title={t('postings.delete')}
                        message={posting.title}
                        id={posting.id}
                        onDelete={deletePosting}
                    />
                )
            }
            footer={<SubmitButton form={form} />}
        >
            <FormField form={form} name="title" label={t('editor.title')} placeholder={t('postings.examples.title')} />
            {FACTS.map((name) => (
                <FormField
                    key={name}
                    form={form}
                    name={name}
                    label={t(`postings.${name}`)}
                    placeholder={t(`postings.examples.${name}`)}
                />
            ))}
            <BodyField form={form} />
            <TextActions form={form} />
        </Screen>
    );
};

PostingForm.propTypes = {posting: PropTypes.object};

const StoredPosting = ({id}) => {
    const {t} = useTranslation();
    return (
        <LoadingScreen isEditor title={t('postings.edit')} query={usePosting(id)}>
            {(posting) => <PostingForm posting={posting} />}
        </LoadingScreen>
    );
};

StoredPosting.propTypes = {id: PropTypes.string.isRequired};

/** Edits `postingId`, or writes a new posting. */
const PostingEditor = ({route}) => {
    const id = route.params?.postingId;
    return id ? <StoredPosting key={id} id={id} /> : <PostingForm />;
};

PostingEditor.propTypes = {route: PropTypes.object.isRequired};

export default PostingEditor;
