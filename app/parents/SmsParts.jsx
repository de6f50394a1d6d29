import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import {composeMessage, countSmsParts, MOST_SMS_PARTS, senderLabelOf} from '@/domain/messages';
import {useAccount} from '@/stores/session';

/** How many parts a text takes with the names above it, once that is more than one. */
const SmsParts = ({body}) => {
    const {
        t,
        i18n: {language},
    } = useTranslation();
    const account = useAccount();
    if (!account) return null;

    const senderLabel = senderLabelOf({displayName: account.user.displayName, role: account.membership.role}, language);
    const {text} = composeMessage({academy: account.academy.name, senderLabel, body: body.trim(), language});
    const parts = countSmsParts(text);
    return (
        parts > 1 && (
            <AppText variant="caption" tone={parts > MOST_SMS_PARTS ? 'error' : 'muted'}>
                {t('parents.parts', {parts, max: MOST_SMS_PARTS})}
            </AppText>
        )
    );
};

SmsParts.propTypes = {body: PropTypes.string.isRequired};

export default SmsParts;
