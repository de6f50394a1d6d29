import PropTypes from 'prop-types';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';

const STEP = 20;
const SCREENFUL = 8;

/** The first few of a long section, so that the sections below it stay in reach. */
const SomeOf = ({first, items, children}) => {
    const {t} = useTranslation();
    const [shown, setShown] = useState(first);
    // What is in view is drawn first, and the rest right afterwards.
    const drawn = useDeferredValue(shown, Math.min(first, SCREENFUL));
    const hidden = items.length - shown;
    return (
        <>
            {items.slice(0, drawn).map(children)}
            {hidden > 0 && (
                <Button
                    variant="plain"
                    isCompact
                    label={t('home.showMore', {count: hidden})}
                    onPress={() => setShown(shown + STEP)}
                />
            )}
        </>
    );
};

SomeOf.propTypes = {
    first: PropTypes.number.isRequired,
    items: PropTypes.array.isRequired,
    children: PropTypes.func.isRequired,
};

export default SomeOf;
