import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Loaded from '@/components/Loaded';
import Screen from '@/components/Screen';
import SettingRow from '@/components/SettingRow';
import {profileInput} from '@/domain/inputs/accounts';
import {useMember} from '@/stores/members';
import {updateProfile, useAccount} from '@/stores/session';
import MemberFacts from '../roster/MemberFacts';
import OwnPay from '../roster/OwnPay';
import NameForm from './NameForm';

const Profile = ({navigation}) => {
    const {t} = useTranslation();
    const {user, membership} = useAccount();
    return (
        <Screen title={t('more.profile')}>
            <NameForm
                name="displayName"
                label={t('account.yourName')}
                record={user}
                schema={profileInput}
                onSubmit={updateProfile}
            />
            <Loaded query={useMember(membership.id)}>{(member) => <MemberFacts member={member} />}</Loaded>
            {membership.role === 'instructor' && <OwnPay membershipId={membership.id} />}
            <SettingRow icon="key-outline" label={t('more.password')} onPress={() => navigation.navigate('Password')} />
        </Screen>
    );
};

Profile.propTypes = {navigation: PropTypes.object.isRequired};

export default Profile;
