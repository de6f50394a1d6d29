import {useAccount} from '@/stores/session';

/** What the signed-in member may do with work records. A removed instructor is neither, and only reads. */
export const useWorkRole = () => {
    const {role, status} = useAccount()?.membership ?? {};
    const isDirector = role === 'director';
    const isInstructor = role === 'instructor' && status === 'active';
    return {
        isDirector,
        isInstructor,
        mayEdit: (record) => (isDirector ? !record.paid : isInstructor && !record.approved),
    };
};
