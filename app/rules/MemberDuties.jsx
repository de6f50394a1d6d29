import PropTypes from 'prop-types';
import HandoverNotice from './HandoverNotice';

const MemberDuties = ({member}) => <HandoverNotice membershipId={member.id} />;

MemberDuties.propTypes = {member: PropTypes.object.isRequired};

export default MemberDuties;
