/** A closed page runs nothing. */
export const defineBackgroundWork = () => {};
