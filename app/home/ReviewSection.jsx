import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import Section from '@/components/Section';
import {useIsWide} from '@/helpers/useIsWide';
import ReviewCard from './ReviewCard';
import SectionLink from './SectionLink';

const SHOWN = {narrow: 3, wide: 4};

const ReviewSection = ({oldest, count}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const shown = oldest.slice(0, useIsWide() ? SHOWN.wide : SHOWN.narrow);
    const rest = count - shown.length;
    const link = (
        <SectionLink
            label={rest > 0 ? t('home.moreReports', {count: rest}) : t('home.seeAll')}
            onPress={() => navigation.navigate('Reviews')}
        />
    );

    return (
        <Section title={t('home.toReview')} count={count} action={count > 1 && link}>
            {count ? (
                <Column gap="small">
                    {shown.map((entry) => (
                        <ReviewCard key={entry.report.id} entry={entry} />
                    ))}
                </Column>
            ) : (
                <EmptyState
                    icon="checkmark-done-outline"
                    message={t('home.nothingToReview')}
                    actionLabel={t('tasks.create')}
                    onAction={() => navigation.navigate('TaskEditor')}
                />
            )}
        </Section>
    );
};

ReviewSection.propTypes = {oldest: PropTypes.array.isRequired, count: PropTypes.number.isRequired};

export default ReviewSection;
