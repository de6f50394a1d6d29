import {comingSlots, isPausedOn} from '../../../domain/recurrence.js';
import {dateOf} from '../../../domain/time.js';
import {loadCalendars, nextSlotOf} from './store.js';

export const presentRules = async ({db, now}, rules) => {
    const calendarOf = await loadCalendars({db, now}, rules);
    return rules.map((rule) => {
        const calendar = calendarOf(rule);
        const isPaused = isPausedOn({...rule, needsReassignment: false}, dateOf(now));
        return {
            id: rule.id,
            academyId: rule.academyId,
            template: rule.template,
            assigneeId: rule.assigneeId,
            frequency: rule.frequency,
            weekdays: rule.weekdays,
            timeOfDay: rule.timeOfDay,
            active: !isPaused && !rule.needsReassignment,
            paused: isPaused,
            resumeOn: isPaused ? rule.resumeOn : null,
            needsReassignment: rule.needsReassignment === 1,
            lastGeneratedDate: rule.lastGeneratedDate,
            nextRunAt: rule.nextRunAt,
            nextDates: comingSlots(rule, calendar, nextSlotOf(rule)).map((slot) => slot.date),
            skips: calendar.skips.filter((date) => date >= dateOf(now) && !calendar.settled.includes(date)),
        };
    });
};
