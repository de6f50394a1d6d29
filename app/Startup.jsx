import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@/components/EmptyState';
import {SPACE} from '@/constants/tokens';
import {confirmClock} from '@/stores/clock';
import {restoreSession, useSession} from '@/stores/session';

const start = async () => {
    // Android can draw the app anew while its script runs on. Restoring again would cut off what is under way.
    if (!useSession.getState().isReady) await restoreSession();
    await confirmClock();
};

/** Reads the session and the queue before it shows its children. Starting without them would hide unsent work. */
const Startup = ({children}) => {
    const {t} = useTranslation();
    const [phase, setPhase] = useState('starting');
    useEffect(() => {
        if (phase === 'starting')
            start().then(
                () => setPhase('ready'),
                () => setPhase('failed'),
            );
    }, [phase]);

    if (phase !== 'failed') return phase === 'ready' && children;
    return (
        <View style={styles.page}>
            <EmptyState
                icon="alert-circle-outline"
                message={t('failures.storage_unreadable')}
                actionLabel={t('common.retry')}
                onAction={() => setPhase('starting')}
            />
        </View>
    );
};

Startup.propTypes = {children: PropTypes.node};

const styles = StyleSheet.create({page: {flex: 1, justifyContent: 'center', padding: SPACE.gutter}});

export default Startup;
