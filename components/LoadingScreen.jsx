import PropTypes from 'prop-types';
import Loaded, {hasData} from './Loaded';
import Screen from './Screen';

/**
 * For a page that needs its data for its header or footer too. `children(data)` draws the whole Screen.
 * An editor stays when its record goes, so that what was typed can still be copied.
 */
const LoadingScreen = ({title, query, gone, isEditor = false, children}) => {
    if (isEditor ? query.data : hasData(query)) return children(query.data);
    return (
        <Screen title={title}>
            <Loaded query={query} gone={gone}>
                {children}
            </Loaded>
        </Screen>
    );
};

LoadingScreen.propTypes = {
    title: PropTypes.string.isRequired,
    query: PropTypes.object.isRequired,
    gone: PropTypes.node,
    isEditor: PropTypes.bool,
    children: PropTypes.func.isRequired,
};

export default LoadingScreen;
