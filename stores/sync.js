/** Keeps a signed-in app in step with the server. */
import {topicOf} from '@/domain/topics';
import {onForeground, onNetworkChange} from '@/services/device';
import {isServerReachable} from '@/services/http';
import {newId} from '@/services/ids';
import {connectLive} from '@/services/live';
import {PushGateway} from '@/services/pushGateway';
import {load, save} from '@/services/storage';
import {tickClock, useClock} from './clock';
import {setOnline, useConnection} from './connection';
import {sendQueued} from './outboxSender';
import {refresh, refreshSoon} from './queries';
import {startReminders} from './reminders';
import {checkAccount} from './session';

const PROBE_MS = 2000;
const ADMISSION_CHECK_MS = 3000;

const every = (ms, work) => {
    const timer = setInterval(work, ms);
    return () => clearInterval(timer);
};

const registerDevice = async () => {
    const token = (await load('device')) ?? newId();
    await save('device', token);
    await PushGateway.register(token);
};

const catchUp = () => {
    tickClock();
    checkAccount();
    refresh();
    sendQueued();
};

const startLive = () => {
    let isRegistered = false;
    const onMessage = (message) => {
        if (message.type === 'ready') {
            catchUp();
            if (!isRegistered)
                registerDevice().then(
                    () => (isRegistered = true),
                    () => {},
                );
        }
        if (message.type === 'push') PushGateway.deliver(message.notification);
        const topic = topicOf(message);
        if (topic === 'me') checkAccount();
        if (topic) refreshSoon(topic);
    };
    return connectLive({onMessage, onRefused: checkAccount});
};

/** Starts syncing for a membership of this status, and returns the function that stops it. */
export const startSync = (status) => {
    const live = status === 'active' ? startLive() : null;
    if (!live) checkAccount();

    let isProbing = false;
    const probe = async () => {
        if (isProbing || useConnection.getState().isOnline) return;
        isProbing = true;
        await isServerReachable();
        isProbing = false;
    };

    // A socket can look open after the phone slept or changed networks, so it is replaced.
    const resume = () => {
        live?.reconnect();
        catchUp();
    };

    const stops = [
        every(1000, tickClock),
        every(PROBE_MS, probe),
        status === 'invited' && every(ADMISSION_CHECK_MS, checkAccount),
        onNetworkChange((isConnected) => (isConnected ? probe() : setOnline(false))),
        onForeground(resume),
        useConnection.subscribe(({isOnline}) => isOnline && resume()),
        useClock.subscribe(({today}, before) => today !== before.today && refresh()),
        live && startReminders(),
        live?.close,
    ];
    return () => stops.filter(Boolean).forEach((stop) => stop());
};
