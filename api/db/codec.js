/** Turns records shaped like `blank` into rows and back: its arrays and objects are JSON text, its booleans 0 and 1. */
export const codecOf = (blank) => {
    const fieldsWhere = (test) => Object.keys(blank).filter((field) => test(blank[field]));
    const json = fieldsWhere((value) => value instanceof Object);
    const flags = fieldsWhere((value) => typeof value === 'boolean');
    const converter = (convertJson, convertFlag) => (source) => {
        const result = {...source};
        for (const field of json) result[field] = convertJson(source[field]);
        for (const field of flags) result[field] = convertFlag(source[field]);
        return result;
    };
    return {fromRow: converter(JSON.parse, Boolean), toRow: converter(JSON.stringify, Number)};
};
