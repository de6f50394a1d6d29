export const addPostings = async () => {};
