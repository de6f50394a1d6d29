import {formatPhone} from '@/domain/inputs/phone';

/** A contact's number and e-mail as people write them, empty where there is none. */
export const addressesOf = ({phone, email}) => ({phone: phone ? formatPhone(phone) : '', email: email ?? ''});
