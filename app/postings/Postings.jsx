import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {formatInstant} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {usePostings} from '@/stores/postings';
import {FACTS} from './postingText';

const Postings = ({navigation}) => {
    const {t} = useTranslation();
    const today = useToday();
    const create = () => navigation.navigate('PostingEditor');

    const drawPosting = (posting) => {
        const facts = FACTS.map((name) => posting[name]).filter(Boolean);
        return (
            <Card stripe="accent" onPress={() => navigation.navigate('PostingEditor', {postingId: posting.id})}>
                <AppText variant="strong" numberOfLines={2}>
                    {posting.title}
                </AppText>
                {facts.length > 0 && (
                    <AppText variant="small" numberOfLines={2}>
                        {facts.join(' · ')}
                    </AppText>
                )}
                <AppText variant="caption" tone="muted">
                    {t('postings.edited', {when: formatInstant(posting.updatedAt, today)})}
                </AppText>
            </Card>
        );
    };

    return (
        <Screen
            isScrolling={false}
            title={t('postings.title')}
            actions={<IconButton isFilled icon="add" label={t('postings.new')} onPress={create} />}
        >
            <PagedList
                query={usePostings()}
                renderItem={drawPosting}
                empty={
                    <EmptyState
                        icon="megaphone-outline"
                        message={t('postings.empty')}
                        actionLabel={t('postings.write')}
                        onAction={create}
                    />
                }
            />
        </Screen>
    );
};

Postings.propTypes = {navigation: PropTypes.object.isRequired};

export default Postings;
