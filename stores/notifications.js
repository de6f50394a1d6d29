import {fetchNotifications, markRead} from '@/services/notifications';
import {PushGateway} from '@/services/pushGateway';
import {usePages, writing} from './queries';

export const useNotifications = () => usePages(['notifications'], fetchNotifications);

export const markNotificationsRead = writing(['notifications'], markRead);

export const onAlert = PushGateway.onReceive;
