import PropTypes from 'prop-types';
import {Platform, StyleSheet, Text} from 'react-native';
import {useColors} from '@/context/theme';
import {splitLinks} from '@/domain/links';
import {openLink} from '@/stores/links';
import AppText from './AppText';

const opening = (href) =>
    Platform.OS === 'web'
        ? {href, hrefAttrs: {target: '_blank', rel: 'noopener noreferrer'}}
        : {onPress: () => openLink(href)};

/** What someone wrote, with its web addresses tappable. It takes AppText's props. */
const LinkedText = ({tone, children, ...rest}) => {
    const color = useColors()[tone === 'onAccent' ? tone : 'accent'];
    return (
        <AppText selectable tone={tone} {...rest}>
            {splitLinks(children).map(({text, isLink}, index) =>
                isLink ? (
                    <Text key={index} role="link" style={[styles.link, {color}]} {...opening(text)}>
                        {text}
                    </Text>
                ) : (
                    text
                ),
            )}
        </AppText>
    );
};

LinkedText.propTypes = {tone: PropTypes.string, children: PropTypes.string.isRequired};

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});

export default LinkedText;
