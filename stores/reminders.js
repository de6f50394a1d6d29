/** Keeps the phone's reminders equal to the signed-in member's next recurring times and deadlines. */
import {QueryObserver} from '@tanstack/react-query';
import {planReminders} from '@/domain/alerts';
import {isUnfinished} from '@/domain/tasks';
import {dateOf} from '@/domain/time';
import {formatInstant} from '@/helpers/format';
import i18n from '@/locales';
import {setBackgroundWork} from '@/services/background';
import {onForeground, openDeviceSettings} from '@/services/device';
import * as phone from '@/services/reminders';
import {fetchSlots} from '@/services/rules';
import {useConfirmed} from './cache';
import {serverNow, useNow} from './clock';
import {useConnection} from './connection';
import {HOME, loadHome, useHome} from './home';
import {overlay} from './outbox';
import {isQueued, queuedFor, useOutbox} from './outboxStore';
import {queryClient, useRead} from './queries';
import {askOnce, prompt, useRinger, withPhone} from './ringer';
import {useSession} from './session';

// A topic of its own, because `rules` is fetched again at every checked sub-item.
const SLOTS = ['slots'];
const SOURCES = [
    {queryKey: SLOTS, queryFn: () => fetchSlots()},
    {queryKey: HOME, queryFn: loadHome},
];

/** A director has no to-dos to ring for. */
const ownSources = () => (useSession.getState().account?.membership.role === 'instructor' ? SOURCES : []);

/** What is finished on this phone rings no more, even before it is sent. */
const unfinishedIn = ({redo, today, upcoming}) => {
    const {items} = useOutbox.getState();
    return [...redo, ...today, ...upcoming]
        .map((task) => overlay(task, useConfirmed.getState()[task.id], queuedFor(task.id, items)))
        .filter((task) => isUnfinished(task) && !task.queuedReport);
};

const planOf = ([slots, home], now) => slots && home && planReminders({slots, tasks: unfinishedIn(home)}, now);

/** What an instructor's phone rings for next, as a query. */
export const usePlannedReminders = () => {
    const queries = [useRead(SLOTS, fetchSlots), useHome()];
    const now = useNow();
    const sources = queries.map((query) => query.data);
    return {...(queries.find((query) => !query.data) ?? queries[0]), data: planOf(sources, now)};
};

export const describeReminder = ({title, others, isArrival, dueAt}, today) => ({
    title: others ? i18n.t('reminders.several', {title, others}) : title,
    body: i18n.t(isArrival ? 'reminders.arrival' : 'reminders.deadline', {due: formatInstant(dueAt, today)}),
});

/** A phone rings by its own clock, which may differ from the server's. */
const noteOf = (reminder) => ({
    id: reminder.id,
    ...describeReminder(reminder, dateOf(reminder.at)),
    subject: {taskId: reminder.taskId, isArrival: reminder.isArrival},
    time: reminder.at - (serverNow() - Date.now()),
});

const rebuild = () =>
    withPhone(async ({isAllowed, canAsk, isExact}) => {
        const sources = ownSources().map(({queryKey}) => queryClient.getQueryData(queryKey));
        const plan = planOf(sources, serverNow());
        if (canAsk && plan?.length) await askOnce();
        if (plan) await phone.replaceAll(isAllowed ? plan.map(noteOf) : [], isExact);
        const canWake = await setBackgroundWork(true);
        useRinger.setState({canWake, state: !isAllowed ? 'off' : isExact ? 'on' : 'inexact'});
    });

/** For when no screen is there to follow the server. */
export const renewReminders = async () => {
    await Promise.all(ownSources().map((source) => queryClient.fetchQuery(source)));
    await rebuild();
};

/** Rebuilds whenever something that they rest on changes. Returns the function that stops that; the reminders stay. */
export const startReminders = () => {
    if (!phone.CAN_REMIND) return undefined;
    // A connected app shows its own alert for a task that arrives.
    phone.decideInForeground(({isArrival}) => !isArrival || !useConnection.getState().isOnline);
    const onResult = ({isSuccess, isFetching}) => isSuccess && !isFetching && rebuild();
    const queuedIn = ({items}) => items.filter(isQueued).length;
    const stops = [
        ...ownSources().map((source) => new QueryObserver(queryClient, source).subscribe(onResult)),
        useOutbox.subscribe((now, before) => queuedIn(now) !== queuedIn(before) && rebuild()),
        useRinger.subscribe((now, before) => now.answers !== before.answers && rebuild()),
        onForeground(rebuild),
    ];
    rebuild();
    return () => stops.forEach((stop) => stop());
};

/** Asks for whatever keeps the phone from ringing on time. */
export const fixReminders = () =>
    prompt(async () => {
        const {isAllowed, canAsk, isExact} = await phone.readAccess();
        if (!isAllowed) await (canAsk ? phone.askToNotify() : openDeviceSettings());
        else if (!isExact) await phone.askForExactTimes();
    });
