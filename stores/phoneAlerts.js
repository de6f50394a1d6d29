/** Alerts on the phone's own screen: each once, only while nobody is looking at the app, and until it is read. */
import {describeAlert} from '@/helpers/describeAlert';
import {isInBackground} from '@/services/device';
import {PushGateway} from '@/services/pushGateway';
import * as phone from '@/services/reminders';
import {askOnce, withPhone} from './ringer';

/** A recurring task's alert is the same news as its reminder. */
const idOf = (alert) => alert.details?.slotId ?? alert.id;

const tell = async (alert, {isAllowed, canAsk, told}) => {
    if (alert.readAt || told.has(idOf(alert))) return;
    if (canAsk) await askOnce();
    if (isAllowed && isInBackground()) {
        const {title, message} = describeAlert(alert);
        await phone.show({id: idOf(alert), title, body: message, subject: alert});
    }
    told.add(idOf(alert));
};

PushGateway.onReceive((alert) => withPhone((access) => tell(alert, access)));

/** Takes the server's newest alerts. Those that no socket brought are delivered now, unless the bell shows them. */
export const catchUpAlerts = (alerts) =>
    withPhone(async (access) => {
        await phone.dismiss(alerts.filter((alert) => alert.readAt).map(idOf));
        for (const alert of alerts.filter((one) => !one.readAt && !access.told.has(idOf(one))).reverse())
            await (isInBackground() ? PushGateway.deliver(alert) : tell(alert, access));
    });
