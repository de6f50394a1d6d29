import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';

const STEP = 20;

/** The first few of a long section, so that the sections below it stay in reach. */
const SomeOf = ({first, items, children}) => {
    const {t} = useTranslation();
    const [shown, setShown] = useState(first);
    const hidden = items.length - shown;
    return (
        <>
            {items.slice(0, shown).map(children)}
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
