import PropTypes from 'prop-types';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import Segmented from '@/components/Segmented';
import SettingRow from '@/components/SettingRow';
import {MenuContext} from '@/context/menu';
import {useColors} from '@/context/theme';
import {useUnsent} from '@/stores/outbox';
import {setPreferences, usePreferences} from '@/stores/preferences';
import {signOut, useAccount} from '@/stores/session';
import PolishSwitch from '../postings/PolishSwitch';
import {confirmLeaving} from './confirmLeaving';

const More = ({navigation}) => {
    const {t} = useTranslation();
    const {user, academy, membership} = useAccount();
    const {language, isColourBlind} = usePreferences();
    const {scheme} = useColors();
    const menu = useContext(MenuContext);
    const unsent = useUnsent().length;
    const languages = ['device', 'ko', 'en'].map((value) => ({value, label: t(`more.languages.${value}`)}));

    const handleSignOut = async () => {
        if (await confirmLeaving({message: t('more.unsentNote'), label: t('more.signOut')})) await signOut();
    };

    return (
        <Screen isRoot title={t('more.title')}>
            <Row gap="gap">
                <Avatar name={user.displayName} />
                <Column fills gap="none">
                    <AppText variant="heading">{user.displayName}</AppText>
                    <AppText
                        variant="small"
                        tone="muted"
                    >{`${academy.name} · ${t(`common.${membership.role}`)}`}</AppText>
                </Column>
            </Row>
            {membership.status === 'inactive' && <Notice tone="warning" message={t('more.removed')} />}
            <Column gap="small">
                {unsent > 0 && (
                    <SettingRow
                        icon="cloud-offline-outline"
                        tone="error"
                        label={t('unsent.title')}
                        note={t('unsent.notice', {count: unsent})}
                        onPress={() => navigation.navigate('Unsent')}
                    />
                )}
                {menu.map(({name, menu: {icon, label}}) => (
                    <SettingRow key={name} icon={icon} label={t(label)} onPress={() => navigation.navigate(name)} />
                ))}
            </Column>
            <Section title={t('more.display')}>
                <Segmented
                    label={t('more.language')}
                    options={languages}
                    value={language}
                    onChange={(value) => setPreferences({language: value})}
                />
                <Column gap="small">
                    <SettingRow
                        icon="moon-outline"
                        label={t('more.dark')}
                        value={scheme === 'dark'}
                        onChange={(value) => setPreferences({isDark: value})}
                    />
                    <SettingRow
                        icon="eye-outline"
                        label={t('more.colourBlind')}
                        value={isColourBlind}
                        onChange={(value) => setPreferences({isColourBlind: value})}
                    />
                </Column>
            </Section>
            {membership.role === 'director' && <PolishSwitch />}
            <SettingRow icon="log-out-outline" label={t('more.signOut')} onPress={handleSignOut} />
        </Screen>
    );
};

More.propTypes = {navigation: PropTypes.object.isRequired};

export default More;
