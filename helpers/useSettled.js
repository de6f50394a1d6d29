import {useEffect, useState} from 'react';

/** `value` as it was when it last stayed the same for `ms`. */
export const useSettled = (value, ms) => {
    const [settled, setSettled] = useState(value);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(value), ms);
        return () => clearTimeout(timer);
    }, [value, ms]);
    return settled;
};
