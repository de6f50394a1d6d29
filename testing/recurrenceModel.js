/**
 * What recurring tasks should do, written plainly and sharing no code with the product. Time is a
 * count of hours since the Monday `FIRST_DATE` began in Seoul, and is lived through one hour at a time.
 */
export const FIRST_DATE = '2027-03-01';

export const dayOf = (hour) => Math.floor(hour / 24);
export const dateOfDay = (day) => new Date(Date.parse(FIRST_DATE) + day * 86_400_000).toISOString().slice(0, 10);

const isRuleDay = (rule, day) => !rule.weekdays || rule.weekdays.includes((((day + 1) % 7) + 7) % 7);

export class RecurrenceModel {
    rules = [];
    closures = [];

    constructor(now) {
        this.now = now;
    }

    /** A day is decided once, at the rule's time, by how things stand then. */
    decide(rule, day) {
        rule.lastActive = this.now;
        if (rule.decided.has(day)) return;
        rule.decided.add(day);
        const isClosed = this.closures.some(({from, to}) => from <= day && day <= to);
        if (day >= rule.pausedUntil && !rule.skips.has(day) && !isClosed)
            rule.tasks.set(day, {title: rule.title, assignee: rule.assignee});
    }

    moveTo(hour) {
        const from = this.now;
        this.now = hour;
        for (const rule of this.rules.filter(({isDeleted}) => !isDeleted)) {
            let first = from + 1;
            if (hour < rule.lastActive) {
                rule.reached = Math.max(rule.reached ?? -Infinity, rule.lastActive);
                rule.lastActive = hour;
            } else if (hour >= rule.reached) {
                // The clock is back where it had been. Nothing was missed on the way there.
                first = Math.max(first, rule.reached + 1);
            }
            for (let passed = first; passed <= hour; passed += 1) {
                const day = dayOf(passed);
                if (passed - day * 24 !== rule.hour || !isRuleDay(rule, day)) continue;
                this.decide(rule, day);
                if (hour >= rule.reached) rule.reached = undefined;
            }
        }
    }

    get today() {
        return dayOf(this.now);
    }

    isStillToCome(rule) {
        return isRuleDay(rule, this.today) && this.today * 24 + rule.hour > this.now;
    }

    decideTodayIfPassed(rule) {
        if (isRuleDay(rule, this.today) && !this.isStillToCome(rule)) this.decide(rule, this.today);
    }

    create({startToday, ...fields}) {
        const rule = {...fields, pausedUntil: -Infinity, skips: new Set(), decided: new Set(), tasks: new Map()};
        rule.lastActive = this.now;
        this.rules.push(rule);
        if (startToday) this.decideTodayIfPassed(rule);
        return rule;
    }

    edit(rule, changes) {
        const wasStillToCome = this.isStillToCome(rule);
        if (rule.pausedUntil <= this.today) rule.pausedUntil = -Infinity;
        if (rule.reached <= this.now) rule.reached = undefined;
        Object.assign(rule, changes, {lastActive: this.now});
        if (wasStillToCome) this.decideTodayIfPassed(rule);
    }

    /** Whether the skip is accepted. */
    skip(rule, day) {
        if (!isRuleDay(rule, day) || rule.tasks.has(day)) return false;
        rule.skips.add(day);
        return true;
    }
}
