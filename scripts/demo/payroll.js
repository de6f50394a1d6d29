export const addPayroll = async () => {};
