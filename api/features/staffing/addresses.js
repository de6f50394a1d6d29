import {ADDRESS_FIELD, channelsOf} from '../../../domain/messages.js';
import {channelsSetUp} from '../outgoing/store.js';

/** Where a member's academy can send to them, each `{channel, to}`, SMS first. */
export const addressesOf = (services, member) =>
    channelsOf(member)
        .filter((channel) => channelsSetUp(services, member.academyId).includes(channel))
        .map((channel) => ({channel, to: member[ADDRESS_FIELD[channel]]}));
