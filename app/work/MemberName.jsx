import PropTypes from 'prop-types';
import AppText from '@/components/AppText';
import {useNames} from '@/stores/members';

/** Its own component, so that only views with names ask for the roster, which a removed instructor may not read. */
const MemberName = ({id}) => <AppText variant="strong">{useNames()(id)}</AppText>;

MemberName.propTypes = {id: PropTypes.string.isRequired};

export default MemberName;
