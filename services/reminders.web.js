/** A browser cannot schedule a notification. */
export const CAN_REMIND = false;

export const onTap = () => () => {};
