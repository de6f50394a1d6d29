import PropTypes from 'prop-types';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useIsDirector} from '@/stores/session';
import AlertBell from '../alerts/AlertBell';
import ScheduleBlock from '../schedule/ScheduleBlock';
import DirectorBlocks from './DirectorBlocks';
import InstructorBlocks from './InstructorBlocks';
import UnsentNotice from './UnsentNotice';

const Home = ({navigation}) => {
    const {t} = useTranslation();
    const today = useToday();
    const isDirector = useIsDirector();
    // The to-dos are drawn first, and the schedule below them right afterwards.
    const isSettled = useDeferredValue(true, false);

    const heading = (
        <Column fills>
            <Row gap="gap" accessible role="heading" aria-level={1} aria-label={formatDate(today, 'fullDate')}>
                <AppText variant="day" maxFontSizeMultiplier={1.2}>
                    {Number(today.slice(8))}
                </AppText>
                <Column fills gap="none">
                    <AppText tone="muted">{formatDate(today, 'weekday')}</AppText>
                    <AppText tone="muted">{formatDate(today, 'month')}</AppText>
                </Column>
            </Row>
        </Column>
    );
    const actions = (
        <>
            <AlertBell />
            {isDirector && (
                <IconButton
                    isFilled
                    icon="add"
                    label={t('tasks.new')}
                    onPress={() => navigation.navigate('TaskEditor')}
                />
            )}
        </>
    );

    return (
        <Screen isRoot isWide heading={heading} actions={actions}>
            <UnsentNotice />
            {isDirector ? <DirectorBlocks /> : <InstructorBlocks />}
            {isSettled && <ScheduleBlock />}
        </Screen>
    );
};

Home.propTypes = {navigation: PropTypes.object.isRequired};

export default Home;
