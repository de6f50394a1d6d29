import {dateOf, timeOf} from '@/domain/time';
import i18n from '@/locales';
import {formatDate, formatMonth, formatWon} from './format';

/** Where an alert names nobody, its type tells the role. */
const whoOf = ({actorName, type}) =>
    actorName
        ? i18n.t('alerts.who.named', {name: actorName}).replace(/님 님$/, '님')
        : i18n.t(type === 'task:reported' ? 'alerts.who.instructor' : 'alerts.who.director');

const keyOf = ({type, actorName, details}) => {
    if (type === 'task:assigned' && !actorName) return 'task.arrived';
    return type === 'task:changed' && details.dueAt ? 'task.moved' : type.replace(':', '.');
};

const noteOf = ({text, dueAt, payType, payAmount, payFrom}) => {
    if (text) return `“${text}”`;
    if (dueAt) return i18n.t('alerts.due', {due: `${formatDate(dateOf(dueAt))} ${timeOf(dueAt)}`});
    return payType && i18n.t(`alerts.paySet.${payType}`, {amount: formatWon(payAmount), month: formatMonth(payFrom)});
};

/** `title` says who did what, `subject` to which thing, and `note` what came with it. `message` joins the last two. */
export const describeAlert = (alert) => {
    const {count, title: subject, details = {}} = alert;
    const month = details.month && formatMonth(details.month);
    const title = i18n.t([`alerts.${keyOf(alert)}`, 'alerts.unread'], {
        who: whoOf(alert),
        count: count ?? undefined,
        month,
    });
    const note = noteOf(details);
    return {title, subject, note, message: [subject, note].filter(Boolean).join('\n') || undefined};
};
