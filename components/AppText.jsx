import PropTypes from 'prop-types';
import {Text} from 'react-native';
import {TYPE} from '@/constants/tokens';
import {useColors} from '@/context/theme';

/** `tone` is a colour of the palette. */
const AppText = ({variant = 'body', tone = 'text', style, ...rest}) => (
    <Text lineBreakStrategyIOS="hangul-word" style={[TYPE[variant], {color: useColors()[tone]}, style]} {...rest} />
);

AppText.propTypes = {variant: PropTypes.oneOf(Object.keys(TYPE)), tone: PropTypes.string, style: PropTypes.any};

export default AppText;
