import Ionicons from '@expo/vector-icons/Ionicons';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useColors} from '@/context/theme';

const Icon = ({name, size = 22, tone = 'text'}) => (
    <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />
);

Icon.propTypes = {name: PropTypes.string.isRequired, size: PropTypes.number, tone: PropTypes.string};

export default memo(Icon);
