/**
 * What recurring tasks should do, written plainly and sharing no code with the product. Time is a count of hours
 * since the Monday `FIRST_DATE` began in Seoul, and is lived through one hour at a time. People are numbers. A duty
 * has a seat for each of its people, or one for all of them in turns.
 */
export const FIRST_DATE = '2027-03-01';

const dayOf = (hour) => Math.floor(hour / 24);
const calendarOf = (day) => new Date(Date.parse(FIRST_DATE) + day * 86_400_000);
export const dateOfDay = (day) => calendarOf(day).toISOString().slice(0, 10);

const weekOf = (day) => Math.floor(day / 7);
const monthOf = (day) => 12 * calendarOf(day).getUTCFullYear() + calendarOf(day).getUTCMonth();

const fitsPattern = ({frequency, weekdays, monthDay, monthWeek}, day) => {
    const number = calendarOf(day).getUTCDate();
    if (frequency === 'daily') return true;
    if (monthDay) return number === monthDay || (number < monthDay && monthOf(day + 1) > monthOf(day));
    if (!weekdays.includes(calendarOf(day).getUTCDay())) return false;
    if (frequency === 'weekly') return true;
    return monthWeek === -1 ? monthOf(day + 7) > monthOf(day) : Math.ceil(number / 7) === monthWeek;
};

const isDutyDay = ({pattern, firstDay, start, end}, day) => {
    const periodOf = pattern.frequency === 'monthly' ? monthOf : weekOf;
    const isInRhythm = (periodOf(day) - periodOf(firstDay)) % pattern.interval === 0;
    return fitsPattern(pattern, day) && isInRhythm && day >= (start ?? day) && day <= (end ?? day);
};

const newSeat = (people, fields) => ({people, decided: new Set(), tasks: new Map(), exceptions: new Map(), ...fields});
const liveSeats = (duty) => duty.seats.filter((seat) => !seat.isGone);

export class RecurrenceModel {
    duties = [];
    closedDays = new Set();
    absences = [];
    workdays = new Map();

    constructor(now) {
        this.now = now;
    }

    get today() {
        return dayOf(this.now);
    }

    absencesOf(person, day) {
        return this.absences.filter((absence) => absence.person === person && absence.from <= day && day <= absence.to);
    }

    isAway(person, day) {
        return this.absencesOf(person, day).length > 0;
    }

    standIn(first, day) {
        let person = first;
        for (let asked = 0; asked < 9 && person !== null; asked += 1) {
            if (!this.isAway(person, day)) return person;
            person = this.absencesOf(person, day).findLast(({substitute}) => substitute !== null)?.substitute ?? null;
        }
        return null;
    }

    /** Null when none of the seat's people works that day. */
    ownerOf(duty, seat, day) {
        const weekday = calendarOf(day).getUTCDay();
        const lastTurn = (person) =>
            Math.max(-999, ...[...seat.tasks].filter(([, task]) => task.turnOf === person).map(([past]) => past));
        const hindrance = (person) => Number(this.isAway(person, day)) + Number(this.standIn(person, day) === null);
        const working = seat.people.filter((person) => {
            const days = this.workdays.get(person);
            return !duty.workDaysOnly || !days || days.includes(weekday);
        });
        return working.sort((a, b) => hindrance(a) - hindrance(b) || lastTurn(a) - lastTurn(b))[0] ?? null;
    }

    isHeldBack(duty, seat, day) {
        const isClosed = this.closedDays.has(day) && duty.pattern.frequency !== 'monthly';
        return (
            isClosed ||
            day < duty.pausedUntil ||
            seat.exceptions.get(day) === null ||
            this.ownerOf(duty, seat, day) === null
        );
    }

    has(duty, person, day) {
        return duty.seats.some((seat) => seat.tasks.get(day)?.person === person);
    }

    /** `pending` are the seats that are yet to be decided for this day. */
    canCover(duty, person, day, pending) {
        const getsOwn = (seat) =>
            !duty.inTurns &&
            seat.people[0] === person &&
            !this.isHeldBack(duty, seat, day) &&
            this.standIn(seat.exceptions.get(day) ?? person, day) === person;
        return person !== null && !this.has(duty, person, day) && !pending.some(getsOwn);
    }

    deferred(person, day) {
        return this.closedDays.has(day) || this.isAway(person, day) ? this.deferred(person, day + 1) : day;
    }

    /** A day is decided once, at the duty's time, by how things stand then. */
    decide(duty, seats, day) {
        const pending = seats.filter((seat) => !seat.decided.has(day));
        const isMonthly = duty.pattern.frequency === 'monthly';
        for (const seat of seats) seat.lastActive = this.now;
        while (pending.length) {
            const seat = pending.shift();
            seat.decided.add(day);
            if (this.isHeldBack(duty, seat, day)) continue;
            const owner = this.ownerOf(duty, seat, day);
            let person = this.standIn(seat.exceptions.get(day) ?? owner, day);
            if (person !== owner && !this.canCover(duty, person, day, pending))
                person = isMonthly && (person === null || this.isAway(owner, day)) ? owner : null;
            if (person === null || this.has(duty, person, day)) continue;
            const dueDay = isMonthly ? this.deferred(person, day + duty.due.days) : day + duty.due.days;
            seat.tasks.set(day, {
                title: duty.title,
                person,
                dueDay,
                dueHour: duty.due.hour,
                turnOf: duty.inTurns && owner,
            });
        }
    }

    moveTo(hour) {
        const from = this.now;
        this.now = hour;
        for (const duty of this.duties) {
            const firstHours = new Map();
            for (const seat of liveSeats(duty)) {
                const isSetBack = hour < seat.lastActive;
                if (isSetBack)
                    Object.assign(seat, {
                        reached: Math.max(seat.reached ?? -Infinity, seat.lastActive),
                        lastActive: hour,
                    });
                // A clock that is back where it had been has missed nothing on the way there.
                const left = !isSetBack && hour >= seat.reached ? Math.max(from, seat.reached) : from;
                firstHours.set(seat, Math.max(left, hour - 62 * 24) + 1);
            }
            for (let passed = from + 1; passed <= hour; passed += 1) {
                const day = dayOf(passed);
                if (passed - day * 24 !== duty.hour || !isDutyDay(duty, day)) continue;
                const seats = liveSeats(duty).filter((seat) => passed >= firstHours.get(seat));
                this.decide(duty, seats, day);
                for (const seat of seats) if (hour >= seat.reached) seat.reached = undefined;
            }
        }
    }

    hasPassed(duty) {
        return this.today * 24 + duty.hour <= this.now;
    }

    isStillToCome(duty) {
        return isDutyDay(duty, this.today) && !this.hasPassed(duty);
    }

    /** `withToday`: today's is owed, even if its time has passed. */
    begin(duty, withToday, hasNewRhythm) {
        if (duty.pattern.frequency === 'monthly') duty.workDaysOnly = false;
        if (hasNewRhythm) {
            const next = this.today + Number(this.hasPassed(duty) && !withToday);
            duty.firstDay = duty.start === null || duty.start === this.today ? next : duty.start;
            while (!fitsPattern(duty.pattern, duty.firstDay)) duty.firstDay += 1;
        }
        if (withToday && this.hasPassed(duty) && isDutyDay(duty, this.today))
            this.decide(duty, liveSeats(duty), this.today);
    }

    create({startToday, ...fields}) {
        const crews = fields.inTurns ? [fields.people] : fields.people.map((person) => [person]);
        const duty = {
            ...fields,
            pausedUntil: -Infinity,
            seats: crews.map((crew) => newSeat(crew, {lastActive: this.now})),
        };
        this.duties.push(duty);
        this.begin(duty, startToday, true);
        return duty;
    }

    reseat(duty, wasInTurns) {
        const seats = liveSeats(duty);
        const [{exceptions, lastActive, reached}] = seats;
        const skips = [...exceptions].filter(
            ([day]) => day >= this.today && seats.every((seat) => seat.exceptions.get(day) === null),
        );
        if (duty.inTurns || wasInTurns) seats[0].people = duty.inTurns ? duty.people : [duty.people[0]];
        for (const seat of seats)
            if (duty.inTurns ? seat !== seats[0] : !duty.people.includes(seat.people[0]))
                Object.assign(seat, {isGone: true, lastFrequency: duty.pattern.frequency});
        for (const person of duty.people)
            if (!liveSeats(duty).some((seat) => seat.people.includes(person)))
                duty.seats.push(newSeat([person], {exceptions: new Map(skips), lastActive, reached}));
    }

    edit(duty, changes) {
        const rhythmOf = ({pattern, start}) => [pattern.frequency, pattern.interval, start].join();
        const [wasStillToCome, wasInTurns, rhythm] = [this.isStillToCome(duty), duty.inTurns, rhythmOf(duty)];
        if (duty.pausedUntil <= this.today) duty.pausedUntil = -Infinity;
        for (const seat of liveSeats(duty))
            Object.assign(seat, {lastActive: this.now, reached: seat.reached > this.now ? seat.reached : undefined});
        Object.assign(duty, changes);
        this.reseat(duty, wasInTurns);
        this.begin(duty, wasStillToCome, rhythm !== rhythmOf(duty));
    }

    remove(duty) {
        for (const seat of duty.seats) seat.isGone = true;
    }

    /** Skips a day for all, or gives the first seat's to a substitute. Gives whether that is accepted. */
    except(duty, day, substitute = null) {
        const seats = liveSeats(duty).slice(0, substitute === null ? undefined : 1);
        const open = seats.filter((seat) => !seat.tasks.has(day));
        if (!isDutyDay(duty, day) || (!duty.inTurns && seats[0].people[0] === substitute)) return false;
        for (const seat of open) seat.exceptions.set(day, substitute);
        return open.length > 0;
    }

    /** Gives how many tasks that makes. */
    sendToday(duty) {
        const {today} = this;
        const seats = liveSeats(duty).filter((seat) => seat.decided.has(today) && !seat.tasks.has(today));
        if (!isDutyDay(duty, today)) return 0;
        const before = seats.map((seat) => seat.decided.delete(today) && seat.lastActive);
        this.decide(duty, seats, today);
        seats.forEach((seat, index) => seat.tasks.has(today) || (seat.lastActive = before[index]));
        return seats.filter((seat) => seat.tasks.has(today)).length;
    }

    /** Every task that shows, each as `{duty, seat, day, task}`. */
    get tasks() {
        return this.duties
            .flatMap((duty) =>
                duty.seats.flatMap((seat) => [...seat.tasks].map(([day, task]) => ({duty, seat, day, task}))),
            )
            .filter(({task}) => !task.isDeleted)
            .sort((a, b) => a.day - b.day);
    }

    /** A seat that is gone keeps the frequency that it had last. */
    isMonthly({duty, seat}) {
        return (seat.lastFrequency ?? duty.pattern.frequency) === 'monthly';
    }

    deferDeadlines(from, to) {
        for (const {task} of this.tasks.filter(this.isMonthly)) {
            const isAhead = task.dueDay * 24 + (task.dueHour ?? 23.9) >= this.now;
            if (isAhead && from <= task.dueDay && task.dueDay <= to)
                task.dueDay = this.deferred(task.person, task.dueDay);
        }
    }

    close(from, to) {
        for (let day = from; day <= to; day += 1) this.closedDays.add(day);
        this.deferDeadlines(from, to);
    }

    addAbsence(absence) {
        this.absences.push(absence);
        for (const {duty, seat, day, task} of this.tasks) {
            if (task.person !== absence.person || task.isTouched || day < absence.from || day > absence.to) continue;
            const isToCome = day === this.today && this.isStillToCome(duty);
            const pending = liveSeats(duty).filter((other) => isToCome && !other.decided.has(day));
            const substitute = this.standIn(task.person, day);
            const next = duty.inTurns && !seat.isGone ? this.ownerOf(duty, seat, day) : null;
            const nextStandIn = next === null ? null : this.standIn(seat.exceptions.get(day) ?? next, day);
            if (this.canCover(duty, substitute, day, pending)) task.person = substitute;
            else if (this.canCover(duty, nextStandIn, day, pending))
                Object.assign(task, {person: nextStandIn, turnOf: next});
            else if (!this.isMonthly({duty, seat})) seat.tasks.delete(day);
        }
        this.deferDeadlines(absence.from, absence.to);
    }
}
