import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@/components/EmptyState';
import Notice from '@/components/Notice';
import Section from '@/components/Section';
import {SPACE} from '@/constants/tokens';
import {useNames} from '@/stores/members';
import HandoverNotice from '../rules/HandoverNotice';
import ProgressCard from './ProgressCard';
import SectionLink from './SectionLink';
import SomeOf from './SomeOf';
import {useIsCramped} from './useIsCramped';

const ProgressSection = ({progress, isClosed}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const nameOf = useNames();
    const cell = [styles.cell, !useIsCramped() && styles.half];
    const link = <SectionLink label={t('home.byMonth')} onPress={() => navigation.navigate('MonthTable')} />;

    return (
        <Section title={t('home.progress')} action={progress.length > 0 && link}>
            {isClosed && <Notice icon="moon-outline" message={t('home.closed')} />}
            {progress.length ? (
                <View>
                    <View style={styles.grid}>
                        <SomeOf first={12} items={progress}>
                            {(entry) => (
                                <View key={entry.userId} style={cell}>
                                    <ProgressCard {...entry} name={nameOf(entry.userId)} />
                                </View>
                            )}
                        </SomeOf>
                    </View>
                </View>
            ) : (
                <EmptyState
                    icon="people-outline"
                    message={t('home.noInstructors')}
                    actionLabel={t('roster.invite')}
                    onAction={() => navigation.navigate('Invite')}
                />
            )}
            <HandoverNotice />
        </Section>
    );
};

ProgressSection.propTypes = {progress: PropTypes.array.isRequired, isClosed: PropTypes.bool.isRequired};

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.tiny},
    cell: {width: '100%', padding: SPACE.tiny},
    half: {width: '50%'},
});

export default ProgressSection;
