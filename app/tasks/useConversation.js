import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {unseenComments} from '@/domain/taskTimeline';

/**
 * Keeps the end of a task's timeline in view while its reader is writing. At other times the page never moves by
 * itself, and `freshCount` counts the comments that came unseen. `endKey` is for the Screen.
 */
export const useConversation = (task, userId) => {
    const [jumps, setJumps] = useState(0);
    const [isWriting, setIsWriting] = useState(false);
    const [known, setKnown] = useState([]);
    const [freshCount, setFreshCount] = useState(0);

    const showEnd = useCallback(() => {
        setJumps((count) => count + 1);
        setFreshCount(0);
    }, []);

    const arrived = unseenComments(task, userId).filter(({id}) => !known.includes(id));
    if (arrived.length) {
        setKnown([...known, ...arrived.map(({id}) => id)]);
        if (isWriting) showEnd();
        else setFreshCount(freshCount + arrived.length);
    }

    useEffect(() => {
        const subscription = isWriting && Keyboard.addListener('keyboardDidShow', () => setJumps((count) => count + 1));
        return () => subscription && subscription.remove();
    }, [isWriting]);

    const handleFocusChange = useCallback(
        (isFocused) => {
            setIsWriting(isFocused);
            if (isFocused) showEnd();
        },
        [showEnd],
    );

    return {endKey: jumps, freshCount, showEnd, handleFocusChange};
};
