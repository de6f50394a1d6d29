import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import Column from '@/components/Column';
import Row from '@/components/Row';
import Tap from '@/components/Tap';
import {SPACE} from '@/constants/tokens';
import AdmitButton from './AdmitButton';
import MemberBadge, {standingOf} from './MemberBadge';

const RosterRow = ({member}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const name = member.label;
    return (
        <Card role="group" aria-label={name} style={styles.card}>
            <Tap
                style={styles.opener}
                onPress={() => navigation.navigate('InstructorDetail', {membershipId: member.id})}
            >
                <Row gap="gap">
                    <Avatar name={name} />
                    <Column fills gap="none">
                        <AppText variant="strong">{name}</AppText>
                        <AppText variant="small" tone="muted" numberOfLines={1}>
                            {member.inviteCode ?? member.email}
                        </AppText>
                    </Column>
                    <MemberBadge member={member} />
                </Row>
            </Tap>
            {standingOf(member) === 'waiting' && (
                <AdmitButton isCompact member={member} spokenLabel={t('roster.admitNamed', {name})} />
            )}
        </Card>
    );
};

RosterRow.propTypes = {member: PropTypes.object.isRequired};

const styles = StyleSheet.create({
    card: {gap: SPACE.card},
    // It covers the card's padding, and leaves Admit a control of its own.
    opener: {margin: -SPACE.card, padding: SPACE.card},
});

export default RosterRow;
