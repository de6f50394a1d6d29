import {useQuery} from '@tanstack/react-query';
import {loadIfReadable, save} from '@/services/storage';
import {showFailure} from './feedback';
import {queryClient} from './queries';
import {useAccount} from './session';

/**
 * A choice that this device keeps for the signed-in user, with no request. Returns
 * `[value, setValue]`; the value is undefined while it loads, and null when none was saved. `setValue` also takes
 * a function of the latest value.
 */
export const useRemembered = (name) => {
    const key = `${name}:${useAccount()?.user.id}`;
    const queryKey = ['remembered', key];
    const {data} = useQuery({queryKey, queryFn: () => loadIfReadable(key), staleTime: Infinity});
    const setValue = (value) => {
        queryClient.cancelQueries({queryKey}, {revert: false});
        save(key, queryClient.setQueryData(queryKey, value)).catch(showFailure);
    };
    return [data, setValue];
};
