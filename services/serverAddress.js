export const IS_ADDRESS_EDITABLE = true;

export const defaultAddress = () => process.env.EXPO_PUBLIC_API_URL ?? '';
