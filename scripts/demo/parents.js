export const addParents = async () => {};
