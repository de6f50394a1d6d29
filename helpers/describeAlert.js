import {dateOf, timeOf} from '@/domain/time';
import i18n from '@/locales';
import {formatDate, formatMonth, formatWon} from './format';

/** Where an alert names nobody, its type tells the role. */
const whoOf = ({actorName, type}) =>
    actorName
        ? i18n.t('alerts.who.named', {name: actorName}).replace(/님 님$/, '님')
        : i18n.t(type === 'task:reported' ? 'alerts.who.instructor' : 'alerts.who.director');

const noteOf = ({text, dueAt, payType, payAmount, payFrom}) => {
    if (text) return `“${text}”`;
    if (dueAt) return i18n.t('alerts.newDeadline', {due: `${formatDate(dateOf(dueAt))} ${timeOf(dueAt)}`});
    return payType && i18n.t(`alerts.paySet.${payType}`, {amount: formatWon(payAmount), month: formatMonth(payFrom)});
};

/** `title` says who did what, `subject` to which thing, and `note` what came with it. `message` joins the last two. */
export const describeAlert = (alert) => {
    const {type, count, actorName, title: subject, details = {}} = alert;
    const key = type === 'task:assigned' && !actorName ? 'task.arrived' : type.replace(':', '.');
    const month = details.month && formatMonth(details.month);
    const title = i18n.t([`alerts.${key}`, 'alerts.unread'], {who: whoOf(alert), count: count ?? undefined, month});
    const note = noteOf(details);
    return {title, subject, note, message: [subject, note].filter(Boolean).join('\n') || undefined};
};
