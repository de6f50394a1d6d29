export const openChannels = () => ({});
