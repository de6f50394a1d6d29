/** The phone's own notifications, for the active member only. Reminders and alerts take turns at them here. */
import {create} from 'zustand';
import i18n from '@/locales';
import {setBackgroundWork} from '@/services/background';
import {isInBackground} from '@/services/device';
import * as phone from '@/services/reminders';
import {load, remove, save} from '@/services/storage';
import {useSession} from './session';

const ASKED = 'askedToNotify';
const TOLD = 'told';
const MOST_TOLD = 500;

/**
 * `state` is `on`, `inexact`, `off`, `failed`, `unavailable`, or null until it is known. `answers` counts the
 * system's prompts that were answered.
 */
export const useRinger = create(() => ({state: phone.CAN_REMIND ? null : 'unavailable', canWake: true, answers: 0}));

export const onPhoneTap = phone.onTap;

const activeMember = ({account}) => (account?.membership.status === 'active' ? account.membership.id : null);
const fail = () => useRinger.setState({state: 'failed'});

let turn = Promise.resolve();

/** Changes run one after another, so a removal always comes after the change that it interrupts. */
const inTurn = (change) => (turn = turn.then(change).catch(fail));

/** Resolves once no change is left, those that others brought on included. */
export const whenRung = async () => {
    for (let last; last !== turn;) await (last = turn);
};

export const prompt = async (ask) => {
    await ask();
    useRinger.setState(({answers}) => ({answers: answers + 1}));
};

/** The system's prompt comes once, when there is first something to ring for. */
export const askOnce = async () => {
    if (isInBackground() || (await load(ASKED))) return;
    await save(ASKED, true);
    // Not awaited: a sign-out must not wait for the answer.
    prompt(phone.askToNotify).catch(fail);
};

/**
 * Runs `change({isAllowed, canAsk, isExact, told})` in its turn, unless the member has left by then. `told` is the set
 * of ids that this phone has made known, which `change` adds to. A reminder that is no longer pending has rung.
 */
export const withPhone = async (change) => {
    const membershipId = activeMember(useSession.getState());
    if (!phone.CAN_REMIND || !membershipId) return;
    await inTurn(async () => {
        if (activeMember(useSession.getState()) !== membershipId) return;
        await phone.nameChannels((kind) => i18n.t(`reminders.channels.${kind}`));
        const before = (await load(TOLD)) ?? {told: [], pending: []};
        const pending = await phone.pendingIds();
        const told = new Set([...before.told, ...before.pending.filter((id) => !pending.includes(id))]);
        try {
            await change({...(await phone.readAccess()), told});
        } finally {
            await save(TOLD, {told: [...told].slice(-MOST_TOLD), pending: await phone.pendingIds()});
        }
    });
};

// Covers a sign-out, a switch, a 401, a removal, and a launch after any of them was cut short.
useSession.subscribe((session) => {
    if (phone.CAN_REMIND && session.isReady && !activeMember(session))
        inTurn(() => Promise.all([phone.removeAll(), remove(TOLD), setBackgroundWork(false)]));
});
