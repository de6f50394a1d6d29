export const IS_ADDRESS_EDITABLE = false;

export const defaultAddress = () => window.location.origin;
