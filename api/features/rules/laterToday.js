import {comingSlots, isClosedOn} from '../../../domain/recurrence.js';
import {dateOf, endOfDay} from '../../../domain/time.js';
import {loadCalendars, nextSlotOf, selectRules, toRule} from './store.js';

/** `{isClosed, items}`: whether the academy is closed today, and what is still to arrive, for `userId` or for all. */
export const loadLaterToday = async ({db, now, caller: {academyId}}, userId) => {
    const today = dateOf(now);
    const rules = (await selectRules(db, academyId).where('nextRunAt', '<=', endOfDay(today)).execute()).map(toRule);
    const calendarOf = await loadCalendars({db, now}, rules);
    const items = rules
        .filter((rule) => !userId || rule.assigneeId === userId)
        .flatMap((rule) =>
            comingSlots(rule, calendarOf(rule), nextSlotOf(rule), 1)
                .filter(({date}) => date === today)
                .map(({at}) => ({ruleId: rule.id, title: rule.template.title, at, userId: rule.assigneeId})),
        );
    const closures = await db.selectFrom('closures').selectAll().where('academyId', '=', academyId).execute();
    return {isClosed: isClosedOn(closures, today), items: items.sort((a, b) => a.at.localeCompare(b.at))};
};
