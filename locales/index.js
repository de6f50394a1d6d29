import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from './en';
import ko from './ko';

const i18n = createInstance();

// Korean keys take no plural suffix: Hermes has no Intl.PluralRules, so `_other` would be missed for 1.
// React draws values as text, so escaping them here would show the escapes.
i18n.use(initReactI18next).init({
    resources: {en: {translation: en}, ko: {translation: ko}},
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    interpolation: {escapeValue: false},
});

export default i18n;
