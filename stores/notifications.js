import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {fetchNotifications, fetchUnread, markRead} from '@/services/notifications';
import {PushGateway} from '@/services/pushGateway';
import {useIsOnline} from './connection';
import {newSubmission, usePages, useRead, writing} from './queries';

export const useNotifications = () => usePages(['notifications', 'list'], fetchNotifications);

export const useUnreadCount = () => useRead(['notifications', 'unread'], fetchUnread).data?.count;

export const markNotificationsRead = writing('notifications', (ids) => markRead({ids}, newSubmission()));

export const onAlert = PushGateway.onReceive;

/** Reads the alerts of a task or another subject while its screen is in view, those that arrive meanwhile too. */
export const useReadAlerts = (subjectId) => {
    const isOnline = useIsOnline();
    useFocusEffect(
        useCallback(() => {
            if (!subjectId || !isOnline) return undefined;
            // When this fails the alert stays unread, which is all there is to say.
            const read = () => markRead({subjectId}, newSubmission()).catch(() => {});
            read();
            return onAlert((alert) => alert.subjectId === subjectId && read());
        }, [subjectId, isOnline]),
    );
};
