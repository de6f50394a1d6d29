import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {confirmDiscard} from '@/stores/feedback';

/** Asks before a screen with an edited form is left. */
export const useLeaveGuard = (form) => {
    const navigation = useNavigation();
    usePreventRemove(form.isDirty, async ({data}) => {
        if (!form.hasUnsaved() || (await confirmDiscard())) navigation.dispatch(data.action);
    });
};
