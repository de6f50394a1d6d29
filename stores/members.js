import {useCallback} from 'react';
import {Refusal} from '@/domain/errors';
import {withLabels} from '@/domain/namesakes';
import {MINUTE} from '@/domain/time';
import * as members from '@/services/members';
import {useRead, writing} from './queries';

/**
 * Each member has a `label`, which tells namesakes apart. Live events keep the list fresh, so the many rows that show a
 * name do not each fetch it.
 */
export const useMembers = () => useRead(['members'], members.fetchMembers, {staleTime: MINUTE, select: withLabels});

/** One member of the roster, so that it opens offline too. */
export const useMember = (id) => {
    const {data: list, error, isFetching, refetch} = useMembers();
    const data = list?.find((member) => member.id === id);
    return {
        data,
        error: error ?? (list && !data && !isFetching ? new Refusal('not_found') : null),
        isFetching,
        refetch,
    };
};

/** `nameOf(id)`, for a user's or a membership's id. */
export const useNames = () => {
    const {data} = useMembers();
    return useCallback((id) => data?.find((member) => member.userId === id || member.id === id)?.label ?? '', [data]);
};

export const activeInstructors = (list = []) =>
    list.filter((member) => member.status === 'active' && member.role === 'instructor');

export const {fetchCommitments} = members;
export const inviteMember = writing('members', members.invite);
export const renewInvite = writing('members', members.renewInvite);
export const admitMember = writing('members', members.admit);
export const updateMember = writing('members', members.update);
export const removeMember = writing('members', members.remove);
