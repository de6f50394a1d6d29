import {keepPreviousData} from '@tanstack/react-query';
import * as parents from '@/services/parents';
import {deleting, usePages, useRead, writing} from './queries';

const contactKey = (id) => ['parents', 'contact', id];

export const useContacts = (search) =>
    usePages(['parents', 'list', search], (page) => parents.fetchContacts({search: search || undefined, ...page}), {
        placeholderData: keepPreviousData,
        // Each letter typed is a query of its own.
        ...(search && {gcTime: 0}),
    });

export const useContact = (id) => useRead(contactKey(id), () => parents.fetchContact(id));

/** Newest first. */
export const useThread = (id) => usePages([...contactKey(id), 'thread'], (page) => parents.fetchMessages(id, page));

export const createContact = writing('parents', parents.create);
export const updateContact = writing('parents', parents.update, contactKey);
export const deleteContact = deleting('parents', parents.remove, contactKey);

export const sendMessage = writing('parents', parents.send);
export const resendMessage = writing('parents', parents.resend);

/** Each fetch signs in to the channels, so messages do not refresh it. */
export const useChannels = () => useRead(['channels'], parents.fetchChannels);

export const useInviteDeliveries = (membershipId) =>
    useRead(['parents', 'invite', membershipId], () => parents.fetchInviteDeliveries(membershipId));
