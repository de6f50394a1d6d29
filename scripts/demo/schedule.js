export const addSchedule = async () => {};
