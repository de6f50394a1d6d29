import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Labelled from '@/components/Labelled';
import Screen from '@/components/Screen';
import SettingRow from '@/components/SettingRow';
import {profileInput} from '@/domain/inputs/accounts';
import {updateProfile, useAccount} from '@/stores/session';
import OwnPay from '../roster/OwnPay';
import NameForm from './NameForm';

const Profile = ({navigation}) => {
    const {t} = useTranslation();
    const {user, membership} = useAccount();
    return (
        <Screen title={t('more.profile')}>
            <Labelled label={t('common.email')}>
                <AppText selectable>{user.email}</AppText>
            </Labelled>
            <NameForm
                name="displayName"
                label={t('account.yourName')}
                record={user}
                schema={profileInput}
                onSubmit={updateProfile}
            />
            {membership.role === 'instructor' && <OwnPay membershipId={membership.id} />}
            <SettingRow icon="key-outline" label={t('more.password')} onPress={() => navigation.navigate('Password')} />
        </Screen>
    );
};

Profile.propTypes = {navigation: PropTypes.object.isRequired};

export default Profile;
