export const addWork = async () => {};
