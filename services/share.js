import {setStringAsync} from 'expo-clipboard';
import {Linking, Share} from 'react-native';

export const copyText = (text) => setStringAsync(text);

export const openLink = (url) => Linking.openURL(url);

/** Whether a share sheet opened. Where the browser has none, the text is copied instead. */
export const shareText = (message) =>
    Share.share({message}).then(
        () => true,
        (error) => error.name === 'AbortError' || copyText(message).then(() => false),
    );
