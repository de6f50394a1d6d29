import {MINUTE, toMillis} from './time.js';

const NOTABLE_DELAY = 5 * MINUTE;

/** It was made so long before it arrived that both times are worth showing. */
export const wasDelayed = (madeAt, arrivedAt) => toMillis(arrivedAt) - toMillis(madeAt ?? arrivedAt) > NOTABLE_DELAY;

/** The comments that were written to this person and that they have not seen. The task's creator is the director. */
export const unseenComments = ({comments = [], creatorId}, userId) =>
    comments.filter(({authorId, seenAt}) => !seenAt && (authorId === creatorId) !== (userId === creatorId));

/**
 * All that happened to a task, in order. An entry's `kind` is `created`, a status that the task took, `reassigned` or
 * `deadline` (with `from` and `to`), or `comment`. A submission has its `report`, and a redo its `text`.
 */
export const timelineOf = ({history = [], reports = [], comments = []}) => {
    let round = -1;
    const detailsOf = (status) => {
        if (status === 'submitted') return {report: reports[++round]};
        return status === 'redo' ? {text: reports[round].reviewComment} : {};
    };
    const events = history.flatMap(({status, assignee, deadline, ...entry}, index) =>
        [
            assignee && {kind: 'reassigned', ...assignee},
            status !== history[index - 1]?.status && {kind: index ? status : 'created', ...detailsOf(status)},
            deadline && {kind: 'deadline', ...deadline},
        ]
            .filter(Boolean)
            .map((event) => ({...entry, ...event})),
    );
    const said = comments.map((comment) => ({kind: 'comment', version: comment.version, comment}));
    return [...events, ...said].sort((a, b) => a.version - b.version);
};
