/** What one academy may take of a server that it shares. The operator's settings give the amounts. */
import {Refusal} from '../domain/errors/index.js';

export const requireOpenSignUp = ({settings}) => {
    if (!settings.allowsNewAcademies) throw new Refusal('academies_closed');
};

/** Call it before a write adds `count` rules. */
export const requireRoomForRules = async ({db, caller, services}, count = 1) => {
    const max = services.settings.rulesPerAcademy;
    const {held} = await db
        .selectFrom('rules')
        .select((eb) => eb.fn.countAll().as('held'))
        .where('academyId', '=', caller.academyId)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
    if (count && held + count > max) throw new Refusal('too_many_rules', {max});
};
