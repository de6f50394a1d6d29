import assert from 'node:assert/strict';
import {test} from 'node:test';
import {v7} from 'uuid';
import {signUpDirector} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {between, eventBody} from '../../../../testing/schedule.js';
import {up} from '../../../db/migrations/061-event-series.js';

/** The millisecond at which it was saved, its day in March, and its title. */
const STORED = [
    [1000, '01', 'Algebra'],
    [1000, '08', 'Revision'],
    [1001, '16', 'Algebra'],
    [1009, '22', 'Algebra'],
    [5000, '03', 'Algebra'],
    [5000, '10', 'Algebra'],
    [9000, '29', 'Exam'],
];

test('should join the weekly copies that were stored without a series, edited ones too', async (t) => {
    const backend = await backendFor(t);
    const director = await signUpDirector(backend.url);
    const rows = STORED.map(([msecs, day, title], seq) => ({
        id: v7({msecs, seq}),
        academyId: director.academy.id,
        ...eventBody({title, instructorIds: '[]', ...between(`2027-03-${day} 16:00`, `2027-03-${day} 17:00`)}),
    }));
    await backend.services.transact([], async ({db}) => {
        await db.insertInto('events').values(rows).execute();
        await up({addColumn() {}, index() {}}, db);
    });

    const events = await Promise.all(rows.map(({id}) => director.get(`/events/${id}`)));
    assert.deepEqual(
        events.map(({following}) => following),
        [3, 2, 1, 0, 1, 0, 0],
    );
    await director.delete(`/events/${rows[1].id}?scope=following`);
    assert.deepEqual(
        (await director.all('/events')).map(({start}) => start.slice(8, 10)),
        ['01', '03', '10', '29'],
    );
});
