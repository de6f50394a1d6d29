export const openPolisher = () => ({});
