import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {isInBackground, onForeground} from '@/services/device';
import {fetchNotifications, fetchUnread, markRead} from '@/services/notifications';
import {PushGateway} from '@/services/pushGateway';
import {useIsOnline} from './connection';
import {catchUpAlerts} from './phoneAlerts';
import {newSubmission, pagesOf, queryClient, usePages, useRead, writing} from './queries';
import {useAccount} from './session';

const LIST = ['notifications', 'list'];

const fetchPage = async (query) => {
    const page = await fetchNotifications(query);
    if (!query.cursor) catchUpAlerts(page.items);
    return page;
};

export const useNotifications = () => usePages(LIST, fetchPage);

export const fetchNewAlerts = () => queryClient.fetchInfiniteQuery({...pagesOf(LIST, fetchPage), pages: 1});

export const useUnreadCount = () => useRead(['notifications', 'unread'], fetchUnread).data?.count;

export const readAllAlerts = writing('notifications', (submission) => markRead({}, submission));

/** `which` is `{ids}` or `{subjectId}`. When this fails they stay unread, which is all there is to say. */
export const readAlerts = (which) => markRead(which, newSubmission()).catch(() => {});

export const onAlert = PushGateway.onReceive;

const subjectsInView = new Set();

export const isInView = (alert) => subjectsInView.has(alert.subjectId);

/** Reads the alerts of a task or another subject while someone looks at its screen, those that come meanwhile too. */
export const useReadAlerts = (subjectId) => {
    const isStaff = useAccount()?.membership.status === 'active';
    const canRead = useIsOnline() && isStaff;
    useFocusEffect(
        useCallback(() => {
            if (!subjectId || !canRead) return undefined;
            const read = () => !isInBackground() && readAlerts({subjectId});
            const stops = [
                onAlert((alert) => alert.subjectId === subjectId && read()),
                onForeground(read),
                () => subjectsInView.delete(subjectId),
            ];
            subjectsInView.add(subjectId);
            read();
            return () => stops.forEach((stop) => stop());
        }, [subjectId, canRead]),
    );
};
