import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import {formatDay, formatRepeat} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {useRule} from '@/stores/rules';

const RuleDetail = ({navigation, route}) => {
    const {t} = useTranslation();
    const {ruleId} = route.params;
    const today = useToday();
    const nameOf = useNames();
    return (
        <Screen
            title={t('rules.detail')}
            actions={
                <IconButton
                    icon="create-outline"
                    label={t('common.edit')}
                    onPress={() => navigation.navigate('TaskEditor', {ruleId})}
                />
            }
        >
            <Loaded query={useRule(ruleId)}>
                {(rule) => (
                    <>
                        <AppText variant="title">{rule.template.title}</AppText>
                        <AppText tone="muted">{`${formatRepeat(rule)} · ${nameOf(rule.assigneeId)}`}</AppText>
                        <Notice
                            tone="accent"
                            icon="calendar-outline"
                            title={t('editor.nextDates')}
                            message={rule.nextDates.map((date) => formatDay(date, today)).join(' · ')}
                        />
                    </>
                )}
            </Loaded>
        </Screen>
    );
};

RuleDetail.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default RuleDetail;
