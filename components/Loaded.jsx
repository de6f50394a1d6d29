import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {formatError} from '@/helpers/format';
import {useIsOnline} from '@/stores/connection';
import Button from './Button';
import EmptyState from './EmptyState';
import Notice from './Notice';
import Spinner from './Spinner';

const isGone = (error) => error?.status === 403 || error?.status === 404;

/** Data that the caller may no longer see is not shown from the cache either. */
export const hasData = ({data, error}) => data !== undefined && !isGone(error);

/** A query's loading and error states. `children(data)` draws the rest, and `gone` a record that is no longer there. */
const Loaded = ({query, gone, children}) => {
    const {t} = useTranslation();
    const {data, error, isFetching, refetch} = query;
    const isOnline = useIsOnline();
    const retry = () => refetch();

    if (hasData(query)) {
        return (
            <>
                {error && isOnline && !isFetching && (
                    <Notice tone="warning" title={t('common.stale')} message={formatError(error)}>
                        <Button variant="plain" isCompact label={t('common.retry')} onPress={retry} />
                    </Notice>
                )}
                {children(data)}
            </>
        );
    }
    if (isGone(error)) return gone ?? <EmptyState icon="information-circle-outline" message={formatError(error)} />;
    if (error && !isFetching)
        return (
            <EmptyState
                icon="alert-circle-outline"
                message={formatError(error)}
                actionLabel={t('common.retry')}
                onAction={retry}
            />
        );
    return <Spinner />;
};

Loaded.propTypes = {query: PropTypes.object.isRequired, gone: PropTypes.node, children: PropTypes.func.isRequired};

export default Loaded;
