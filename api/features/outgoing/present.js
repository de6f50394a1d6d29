import {pick} from '../../db/queries.js';
import {toStaff} from '../../gateways/events.js';

export const presentMessage = pick(
    'id',
    'contactId',
    'direction',
    'senderUserId',
    'senderLabel',
    'body',
    'channel',
    'status',
    'failure',
    'createdAt',
);

export const announceMessage = ({emit}, type, row) => {
    const message = presentMessage(row);
    emit(toStaff(row.academyId, {type, message}));
    return message;
};
