import {serverAddress} from '@/domain/inputs/accounts';
import {useAppForm} from '@/helpers/useAppForm';
import {IS_ADDRESS_EDITABLE, useSession} from '@/stores/session';

/** A sign-in or sign-up form. On a phone it also has the server's address. */
export const useAccountForm = ({defaults, schemaOf, address, onSubmit}) => {
    const saved = useSession((state) => state.address);
    return useAppForm({
        defaults: {email: '', password: '', address: address ?? saved, ...defaults},
        schema: (values) =>
            IS_ADDRESS_EDITABLE ? schemaOf(values).extend({address: serverAddress()}) : schemaOf(values),
        onSubmit,
    });
};
