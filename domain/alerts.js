const EXCERPT_CHARACTERS = 140;

/** The start of a comment or a message, on one line. */
export const excerptOf = (text, most = EXCERPT_CHARACTERS) => {
    const characters = [...text.replace(/\s+/g, ' ')];
    return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : characters.join('');
};

/** What nobody can foresee, and so may go out by SMS or e-mail when it stays unread. */
export const isPressing = (type, task) =>
    type === 'task:redo' || type === 'task:comment' || (type === 'task:assigned' && !task.occurrenceDate);
