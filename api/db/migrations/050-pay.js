import {sql} from 'kysely';

export const up = async ({addColumn, index}, db) => {
    await addColumn('pay_rates', 'id', 'text', '');
    await sql`update pay_rates set id = "membershipId" || '_' || "fromMonth"`.execute(db);
    await index('pay_rates', ['id']);
    await addColumn('pay_lines', 'droppedAdjustment', 'int', 0);
};
