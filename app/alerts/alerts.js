import i18n from '@/locales';
import {showFailure} from '@/stores/feedback';
import {markNotificationsRead} from '@/stores/notifications';

export const describeAlert = ({type, title, count}) => ({
    title: i18n.t(`alerts.${type.replace(':', '.')}`, {count: count ?? undefined}),
    message: title ?? undefined,
});

export const openHome = (navigation) => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});

export const openAlert = (navigation, alert) => {
    if (!alert.readAt) markNotificationsRead([alert.id]).catch(showFailure);
    if (alert.taskId) navigation.navigate('TaskDetail', {taskId: alert.taskId});
    else if (alert.type === 'contract:sent') navigation.navigate('Contracts');
    else openHome(navigation);
};
