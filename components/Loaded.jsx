import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {useColors} from '@/context/theme';
import {formatError} from '@/helpers/format';
import Button from './Button';
import EmptyState from './EmptyState';
import Notice from './Notice';

/** Data that the caller may no longer see is not shown from the cache either. */
export const hasData = ({data, error}) => data !== undefined && error?.status !== 403 && error?.status !== 404;

/** A query's loading and error states. `children(data)` draws the rest. */
const Loaded = ({query, children}) => {
    const {t} = useTranslation();
    const colors = useColors();
    const {data, error, isFetching, refetch} = query;
    const retry = () => refetch();

    if (hasData(query)) {
        return (
            <>
                {error?.status >= 500 && (
                    <Notice tone="warning" title={t('common.stale')} message={formatError(error)}>
                        <Button variant="plain" isCompact label={t('common.retry')} onPress={retry} />
                    </Notice>
                )}
                {children(data)}
            </>
        );
    }
    if (error && !isFetching)
        return (
            <EmptyState
                icon="alert-circle-outline"
                message={formatError(error)}
                actionLabel={t('common.retry')}
                onAction={retry}
            />
        );
    return (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} size="large" style={styles.spinner} />
    );
};

Loaded.propTypes = {query: PropTypes.object.isRequired, children: PropTypes.func.isRequired};

const styles = StyleSheet.create({spinner: {padding: SPACE.gutter * 2}});

export default Loaded;
