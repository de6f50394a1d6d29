import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@/components/EmptyState';
import {SPACE} from '@/constants/tokens';
import {restoreSession, useSession} from '@/stores/session';

/** Reads the session and the queue before it shows its children. Starting without them would hide unsent work. */
const Startup = ({children}) => {
    const {t} = useTranslation();
    const isReady = useSession((state) => state.isReady);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
        if (!hasFailed) restoreSession().catch(() => setHasFailed(true));
    }, [hasFailed]);

    if (!hasFailed) return isReady && children;
    return (
        <View style={styles.page}>
            <EmptyState
                icon="alert-circle-outline"
                message={t('failures.storage_unreadable')}
                actionLabel={t('common.retry')}
                onAction={() => setHasFailed(false)}
            />
        </View>
    );
};

Startup.propTypes = {children: PropTypes.node};

const styles = StyleSheet.create({page: {flex: 1, justifyContent: 'center', padding: SPACE.gutter}});

export default Startup;
