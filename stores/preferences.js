import {create} from 'zustand';
import i18n from '@/locales';
import {declareLanguage} from '@/services/appShell';
import {deviceLanguage} from '@/services/language';
import {loadIfReadable, save} from '@/services/storage';
import {showFailure} from './feedback';

const KEY = 'preferences';

/** `language` is `ko`, `en` or `device`. `isDark` follows the device until it is set. */
export const usePreferences = create(() => ({language: 'device', isDark: null, isColourBlind: false}));

const apply = (changes) => {
    usePreferences.setState(changes);
    const {language} = usePreferences.getState();
    i18n.changeLanguage((language === 'device' ? deviceLanguage() : language) === 'ko' ? 'ko' : 'en');
    declareLanguage(i18n.language);
};

export const restorePreferences = async () => apply((await loadIfReadable(KEY)) ?? {});

export const setPreferences = (changes) => {
    apply(changes);
    save(KEY, usePreferences.getState()).catch(showFailure);
};
