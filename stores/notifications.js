import {fetchNotifications, markRead} from '@/services/notifications';
import {PushGateway} from '@/services/pushGateway';
import {newSubmission, usePages, writing} from './queries';

export const useNotifications = () => usePages(['notifications'], fetchNotifications);

export const markNotificationsRead = writing('notifications', (ids) => markRead(ids, newSubmission()));

export const onAlert = PushGateway.onReceive;
