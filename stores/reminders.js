/** Keeps the phone's reminders equal to the signed-in member's next recurring times. */
import {QueryObserver} from '@tanstack/react-query';
import {create} from 'zustand';
import i18n from '@/locales';
import {openDeviceSettings} from '@/services/device';
import * as phone from '@/services/reminders';
import {fetchSlots} from '@/services/rules';
import {load, save} from '@/services/storage';
import {serverNow} from './clock';
import {useConnection} from './connection';
import {queryClient, refresh, useRead} from './queries';
import {useSession} from './session';

// A topic of its own, because `rules` is fetched again at every checked sub-item.
const SLOTS = ['slots'];
const ASKED = 'askedToNotify';

/** `state` is `on`, `inexact`, `off`, `failed`, `unavailable`, or null until it is known. */
export const useReminders = create(() => ({state: phone.CAN_REMIND ? null : 'unavailable'}));

export const useSlots = () => useRead(SLOTS, fetchSlots);

export const onReminderTapped = phone.onTap;

const activeMember = ({account}) => (account?.membership.status === 'active' ? account.membership.id : null);

let turn = Promise.resolve();

/** Changes run one after another, so a removal always comes after the rebuild that it interrupts. */
const inTurn = (change) => {
    turn = turn.then(change).catch(() => useReminders.setState({state: 'failed'}));
    return turn;
};

/** A phone rings by its own clock, which may differ from the server's. */
const reminderOf = ({ruleId, date, title, at}) => ({
    id: `${ruleId} ${date}`,
    title,
    body: i18n.t('reminders.body'),
    time: Date.parse(at) - (serverNow() - Date.now()),
});

/** The system's prompt comes once, when there is first something to ring for. */
const askOnce = async () => {
    if (await load(ASKED)) return;
    await save(ASKED, true);
    // Not awaited: a sign-out must not wait for the answer.
    phone.askToNotify().then(
        () => refresh(...SLOTS),
        () => useReminders.setState({state: 'failed'}),
    );
};

const rebuild = (membershipId, slots) =>
    inTurn(async () => {
        if (activeMember(useSession.getState()) !== membershipId) return;
        await phone.nameChannel(i18n.t('reminders.channel'));
        const {isAllowed, canAsk, isExact} = await phone.readAccess();
        if (canAsk && slots.length) await askOnce();
        await phone.replaceAll(isAllowed ? slots.map(reminderOf) : []);
        useReminders.setState({state: !isAllowed ? 'off' : isExact ? 'on' : 'inexact'});
    });

/** Rebuilds at each fetch of the slots. Returns the function that stops that; the reminders stay. */
export const startReminders = () => {
    if (!phone.CAN_REMIND) return undefined;
    const membershipId = activeMember(useSession.getState());
    // A connected app shows its own alert for the new task.
    phone.decideInForeground(() => !useConnection.getState().isOnline);
    return new QueryObserver(queryClient, {queryKey: SLOTS, queryFn: () => fetchSlots()}).subscribe(
        ({data, isSuccess, isFetching}) => isSuccess && !isFetching && rebuild(membershipId, data),
    );
};

/** Asks for whatever keeps the reminders from ringing on time. */
export const fixReminders = async () => {
    const {isAllowed, canAsk, isExact} = await phone.readAccess();
    if (!isAllowed) await (canAsk ? phone.askToNotify() : openDeviceSettings());
    else if (!isExact) await phone.askForExactTimes();
    await refresh(...SLOTS);
};

// Covers a sign-out, a 401, a removal, and a launch after any of them was cut short.
useSession.subscribe((session) => {
    if (phone.CAN_REMIND && session.isReady && !activeMember(session)) inTurn(phone.removeAll);
});
