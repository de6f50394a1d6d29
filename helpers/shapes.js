import PropTypes from 'prop-types';

export const optionsShape = PropTypes.arrayOf(
    PropTypes.shape({value: PropTypes.any, label: PropTypes.string.isRequired}),
);
