import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAction} from '@/helpers/useAction';
import {copyText, shareText} from '@/stores/files';
import {useAccount, useAppLink} from '@/stores/session';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import FieldPair from './FieldPair';

/** A code to join with, with Copy and Share. */
const InviteCode = ({code}) => {
    const {t} = useTranslation();
    const academy = useAccount()?.academy.name;
    const link = useAppLink();
    const [copied, setCopied] = useState(null);
    const [copy] = useAction(async () => (await copyText(code)) && setCopied(code));
    const invitation = [t('roster.shareText', {academy, code}), link].filter(Boolean).join('\n');
    const [share] = useAction(async () => (await shareText(invitation)) || setCopied(code));

    return (
        <Column>
            <AppText selectable variant="day" tone="accent" adjustsFontSizeToFit numberOfLines={1} style={styles.code}>
                {code}
            </AppText>
            <FieldPair leastWidth={100}>
                <Button
                    isCompact
                    variant="secondary"
                    icon={copied === code ? 'checkmark' : 'copy-outline'}
                    label={t(copied === code ? 'common.copied' : 'common.copy')}
                    onPress={copy}
                />
                <Button isCompact variant="secondary" icon="share-outline" label={t('common.share')} onPress={share} />
            </FieldPair>
        </Column>
    );
};

InviteCode.propTypes = {code: PropTypes.string.isRequired};

const styles = StyleSheet.create({code: {textAlign: 'center', letterSpacing: 4}});

export default InviteCode;
