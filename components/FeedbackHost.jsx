import {useEffect, useId} from 'react';
import {registerHost, useFeedback} from '@/stores/feedback';
import Banners from './Banners';
import Dialog from './Dialog';

/** Shows banners and the open question. A Sheet covers the app's own host, so each has one, and the topmost shows them. */
const FeedbackHost = () => {
    const id = useId();
    useEffect(() => registerHost(id), [id]);
    if (useFeedback((state) => state.hosts.at(-1) !== id)) return null;
    return (
        <>
            <Banners />
            <Dialog />
        </>
    );
};

export default FeedbackHost;
