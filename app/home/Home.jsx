import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNotifications} from '@/stores/notifications';
import {useIsDirector} from '@/stores/session';
import ScheduleBlock from '../schedule/ScheduleBlock';
import DirectorBlocks from './DirectorBlocks';
import InstructorBlocks from './InstructorBlocks';

const Home = ({navigation}) => {
    const {t} = useTranslation();
    const today = useToday();
    const isDirector = useIsDirector();
    const unread = useNotifications().data?.filter((alert) => !alert.readAt).length;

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
            <IconButton
                icon="notifications-outline"
                label={t('alerts.title')}
                count={unread}
                onPress={() => navigation.navigate('Notifications')}
            />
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
        <Screen isRoot heading={heading} actions={actions}>
            {isDirector ? <DirectorBlocks /> : <InstructorBlocks />}
            <ScheduleBlock />
        </Screen>
    );
};

Home.propTypes = {navigation: PropTypes.object.isRequired};

export default Home;
