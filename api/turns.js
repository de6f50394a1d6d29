/** Gives `inTurn(key, work)`, which runs the work of one key one after another, in the order of the calls. */
export const createTurns = () => {
    const lastOf = new Map();
    return (key, work) => {
        const result = (lastOf.get(key) ?? Promise.resolve()).then(work);
        const leave = () => void (lastOf.get(key) === turn && lastOf.delete(key));
        const turn = result.then(leave, leave);
        lastOf.set(key, turn);
        return result;
    };
};
