import PropTypes from 'prop-types';
import {useCallback, useEffect, useRef} from 'react';
import {ScrollView} from 'react-native';
import {SPACE} from '@/constants/tokens';
import {RevealContext} from '@/context/reveal';

const edgesOf = (view) =>
    new Promise((resolve) => view?.measureInWindow((_x, top, _width, height) => resolve({top, bottom: top + height})));

/** As little as it takes. Of a view that does not fit, the end shows, where a field has its error. */
const scrollIntoSight = async (scroller, view) => {
    const [frame, content, wanted] = await Promise.all(
        [scroller.getNativeScrollRef(), scroller.getInnerViewRef(), view].map(edgesOf),
    );
    const by = Math.max(wanted.bottom + SPACE.gap - frame.bottom, Math.min(wanted.top - SPACE.gap - frame.top, 0));
    scroller.scrollTo({y: Math.max(frame.top - content.top + by, 0)});
};

/**
 * The scrolling part of a page or a sheet. It brings the first field with an error into sight.
 * When `topKey` changes it goes to its top; a `key` would do that too, but close any open sheet.
 */
const ScrollBody = ({as: Scroller = ScrollView, topKey, endKey, ...rest}) => {
    const scroller = useRef(null);
    const first = useRef(null);
    useEffect(() => {
        if (topKey) scroller.current.scrollTo({y: 0, animated: false});
    }, [topKey]);
    useEffect(() => {
        if (endKey) requestAnimationFrame(() => scroller.current?.scrollToEnd());
    }, [endKey]);

    const reveal = useCallback((view) => {
        if (first.current) return;
        first.current = view;
        requestAnimationFrame(() => {
            first.current = null;
            if (scroller.current) scrollIntoSight(scroller.current, view);
        });
    }, []);

    return (
        <RevealContext value={reveal}>
            <Scroller ref={scroller} keyboardShouldPersistTaps="handled" {...rest} />
        </RevealContext>
    );
};

ScrollBody.propTypes = {as: PropTypes.elementType, topKey: PropTypes.string, endKey: PropTypes.number};

export default ScrollBody;
