/** expo-localization would also work out number formats, which holds up the first screen. */
export const deviceLanguage = () => navigator.language.split('-')[0];
