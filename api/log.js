import pino from 'pino';

/** A database error's message and detail can quote a user's text, so only its code and place are kept. */
const describe = (error) => ({
    type: error.name,
    code: error.code,
    stack: error.stack
        ?.split('\n')
        .filter((line) => line.startsWith('    at '))
        .join('\n'),
    ...(!error.severity && {message: error.message}),
});

// A full disk or a closed pipe loses log lines, and must not end the server.
process.stdout.on('error', () => {});

// Nor may a reader that has stopped fill the memory.
const MOST_UNREAD_BYTES = 4 * 1024 * 1024;
const standardOutput = {
    write: (line) => process.stdout.writableLength < MOST_UNREAD_BYTES && process.stdout.write(line),
};

export const createLog = (level, destination = standardOutput) =>
    pino({level, base: null, serializers: {err: describe}}, destination);
