const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The millisecond in the first 48 bits of a version 7 UUID. */
const madeAt = ({id}) => parseInt(id.replace('-', '').slice(0, 12), 16);
const timeInWeek = (instant) => Date.parse(instant) % WEEK_MS;

const likenessOf = ({academyId, type, title, start, end, instructorIds, room}) =>
    JSON.stringify([academyId, type, title, timeInWeek(start), timeInWeek(end), instructorIds, room]);

/** One request made its copies within a moment, which also finds a copy that was edited later. */
const isCopyOf = (event, other) =>
    event.academyId === other.academyId &&
    madeAt(event) - madeAt(other) <= 1 &&
    Date.parse(event.start) - Date.parse(other.start) > WEEK_MS / 7 &&
    (event.title === other.title || timeInWeek(event.start) === timeInWeek(other.start));

/** Weekly copies were stored with nothing that joined them. */
export const up = async ({addColumn, index}, db) => {
    await addColumn('events', 'seriesId', 'text?');

    const byLikeness = new Map();
    let latest = [];
    for (const event of await db.selectFrom('events').selectAll().orderBy('academyId').orderBy('id').execute()) {
        const likeness = likenessOf(event);
        if (!byLikeness.has(likeness))
            byLikeness.set(likeness, latest.some((other) => isCopyOf(event, other)) ? latest : []);
        latest = byLikeness.get(likeness);
        latest.push(event);
    }
    for (const series of new Set(byLikeness.values())) {
        const ids = series.map(({id}) => id);
        if (series.some(({start}) => start !== series[0].start))
            await db.updateTable('events').set({seriesId: ids[0]}).where('id', 'in', ids).execute();
    }
    await index('events', ['seriesId', 'start']);
};
