import {BLANK_RULE} from '../../../domain/recurrenceChanges.js';
import {codecOf} from '../../db/codec.js';
import {found, groupBy} from '../../db/queries.js';
import {changed, toStaff} from '../../gateways/events.js';

const {fromRow: toRule, toRow} = codecOf(BLANK_RULE);

/** Rows as lists of rules, one list for each recurring task. */
export const toGroups = (rows) => [...groupBy(rows.map(toRule), 'groupId').values()];

export const selectRules = (db, academyId) =>
    db.selectFrom('rules').where('academyId', '=', academyId).where('deletedAt', 'is', null);

/** The rules that are this person's, alone or in turns. */
export const involving = (userId) => (eb) =>
    eb.or([eb('assigneeId', '=', userId), eb('turnIds', 'like', `%"${userId}"%`)]);

export const loadRules = async (db, academyId, filter) =>
    (await selectRules(db, academyId).selectAll().where(filter).orderBy('id').execute()).map(toRule);

export const loadRule = async ({db, caller}, id) =>
    found((await loadRules(db, caller.academyId, (eb) => eb('id', '=', id)))[0]);

/** A recurring task is known by the id of any rule that it has or had, and its own id is that of the first. */
export const loadGroupId = async ({db, caller}, id) =>
    found(
        await db
            .selectFrom('rules')
            .select('groupId')
            .where((eb) => eb.and({id, academyId: caller.academyId}))
            .executeTakeFirst(),
    ).groupId;

/** A recurring task's rules, or a 404 when it has none left. */
export const loadGroup = async (ctx, id) => {
    const groupId = await loadGroupId(ctx, id);
    const rules = await loadRules(ctx.db, ctx.caller.academyId, (eb) => eb('groupId', '=', groupId));
    found(rules[0]);
    return rules;
};

export const saveRule = (db, rule) => {
    const {id: _id, ...columns} = toRow(rule);
    return db
        .insertInto('rules')
        .values(toRow(rule))
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
        .execute();
};

/** Anyone may be a substitute, so all staff renew their reminders. */
export const announceRules = ({emit}, academyId) => emit(toStaff(academyId, changed('rules')));
