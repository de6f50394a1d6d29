import PropTypes from 'prop-types';
import Loaded, {hasData} from './Loaded';
import Screen from './Screen';

/** For a page that needs its data for its header or footer too. `children(data)` draws the whole Screen. */
const LoadingScreen = ({title, query, children}) => {
    if (hasData(query)) return children(query.data);
    return (
        <Screen title={title}>
            <Loaded query={query}>{children}</Loaded>
        </Screen>
    );
};

LoadingScreen.propTypes = {
    title: PropTypes.string.isRequired,
    query: PropTypes.object.isRequired,
    children: PropTypes.func.isRequired,
};

export default LoadingScreen;
