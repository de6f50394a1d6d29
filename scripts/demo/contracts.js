export const addContracts = async () => {};
