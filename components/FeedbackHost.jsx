import {useId, useLayoutEffect} from 'react';
import {registerHost} from '@/stores/feedback';
import Banner from './Banner';
import Dialog from './Dialog';

/** What covers the page shows the banner and the open question in its place. Of several, the topmost does. */
const FeedbackHost = () => {
    const id = useId();
    useLayoutEffect(() => registerHost(id), [id]);
    return (
        <>
            <Banner host={id} />
            <Dialog host={id} />
        </>
    );
};

export default FeedbackHost;
