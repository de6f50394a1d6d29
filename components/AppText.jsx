import PropTypes from 'prop-types';
import {StyleSheet, Text} from 'react-native';
import {TYPE} from '@/constants/tokens';
import {useStyles} from '@/context/theme';

/** `tone` is a colour of the palette. */
const AppText = ({variant = 'body', tone = 'text', style, ...rest}) => (
    <Text lineBreakStrategyIOS="hangul-word" style={[variants[variant], useStyles(makeTones)[tone], style]} {...rest} />
);

AppText.propTypes = {variant: PropTypes.oneOf(Object.keys(TYPE)), tone: PropTypes.string, style: PropTypes.any};

const variants = StyleSheet.create(TYPE);

const makeTones = ({scheme: _scheme, people: _people, ...colors}) =>
    StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, {color}])));

export default AppText;
