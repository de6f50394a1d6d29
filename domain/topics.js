/**
 * The kinds of server data. A live event and a write each name one, and so does the first part of every
 * query's key in the app.
 * - `affects`: other topics that show something of this one, and are fetched again with it;
 * - `events`: the live events that mean it, besides `{type: 'changed', topic}`;
 * - `isKept`: it stays on the device, to open without a connection.
 */
export const TOPICS = {
    tasks: {affects: ['rules'], events: ['task:changed'], isKept: true},
    rules: {affects: ['tasks', 'slots'], isKept: true},
    slots: {isKept: true},
    members: {affects: ['tasks', 'rules', 'payroll'], isKept: true},
    events: {isKept: true},
    notifications: {events: ['push'], isKept: true},
    work: {affects: ['payroll']},
    shifts: {affects: ['rules', 'slots', 'tasks']},
    payroll: {affects: ['work']},
    contracts: {},
    parents: {events: ['message:new', 'message:status']},
    postings: {},
    channels: {},
    pictures: {},
    me: {},
};

export const knownTopic = (topic) => {
    if (!Object.hasOwn(TOPICS, topic)) throw new Error(`"${topic}" is not in the table of topics`);
    return topic;
};

/** Undefined for an event that this version does not know. */
export const topicOf = ({type, topic}) =>
    Object.keys(TOPICS).find((name) => name === topic || TOPICS[name].events?.includes(type));

export const withAffected = (topic) => [knownTopic(topic), ...(TOPICS[topic].affects ?? [])];
