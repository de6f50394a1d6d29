/** Plays a save of the editor through, with the steps that the server will take. */
import {changesOf} from './changes.js';
import {BLANK_CALENDAR} from './recurrence.js';
import {bringsTask, comingDates} from './recurrenceAhead.js';
import {inheritedSkips, newRules, reviseRules} from './recurrenceChanges.js';
import {firstOpenDate, scheduleOf} from './recurrenceDates.js';
import {dateOf} from './time.js';

// The dates show before anyone has been chosen.
const NOBODY_YET = ['nobody'];

const fromReply = (rule) => ({...rule, active: !rule.paused, turnIds: rule.inTurns ? rule.assigneeIds : []});

/**
 * `coming`, the dates that saving `input` would give, and `canStartToday`, whether a new recurring task has just
 * missed today's. `group` is the recurring task as the server shows it, when one is being edited.
 */
export const previewSave = (input, {group, daysOff, now}) => {
    const today = dateOf(now);
    if (input.endDate && input.endDate < today) return {coming: []};
    let lastId = 0;
    const context = {now, newId: () => `new-${(lastId += 1)}`};
    const wanted = {...input, assigneeIds: input.assigneeIds.length ? input.assigneeIds : NOBODY_YET};
    const calendar = {...BLANK_CALENDAR, ...daysOff, ...group?.marks};

    if (group) {
        const before = group.rules.map(fromReply);
        const rules = reviseRules(before, {...scheduleOf(wanted), ...changesOf(wanted, group)}, context);
        const exceptions = [...calendar.exceptions, ...inheritedSkips(before, rules, calendar.exceptions)];
        return {coming: comingDates(rules, {...calendar, exceptions})};
    }
    const comingIf = (startToday) => comingDates(newRules({...wanted, template: {}, startToday}, context), calendar);
    const hasPassed = firstOpenDate(input, now) > today;
    return {
        coming: comingIf(input.startToday),
        canStartToday: hasPassed && comingIf(true).some((day) => day.date === today && bringsTask(day)),
    };
};
