import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import {useNames} from '@/stores/members';
import {useHome} from '@/stores/home';
import HandoverNotice from '../rules/HandoverNotice';
import ProgressCard from './ProgressCard';
import ReviewCard from './ReviewCard';
import SomeOf from './SomeOf';

const DirectorBlocks = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const nameOf = useNames();

    return (
        <Loaded query={useHome()}>
            {({toReview, progress}) => (
                <>
                    <Section title={t('home.toReview')} count={toReview.length}>
                        <SomeOf first={5} items={toReview}>
                            {({task, report}) => (
                                <ReviewCard
                                    key={report.id}
                                    task={task}
                                    report={report}
                                    authorName={nameOf(report.authorId)}
                                />
                            )}
                        </SomeOf>
                        {!toReview.length && (
                            <EmptyState
                                icon="checkmark-done-outline"
                                message={t('home.nothingToReview')}
                                actionLabel={t('tasks.create')}
                                onAction={() => navigation.navigate('TaskEditor')}
                            />
                        )}
                    </Section>
                    <Section title={t('home.progress')}>
                        <HandoverNotice />
                        <SomeOf first={12} items={progress}>
                            {(entry) => <ProgressCard key={entry.userId} {...entry} name={nameOf(entry.userId)} />}
                        </SomeOf>
                        {!progress.length && (
                            <EmptyState
                                icon="people-outline"
                                message={t('home.noInstructors')}
                                actionLabel={t('roster.invite')}
                                onAction={() => navigation.navigate('Invite')}
                            />
                        )}
                    </Section>
                </>
            )}
        </Loaded>
    );
};

export default DirectorBlocks;
