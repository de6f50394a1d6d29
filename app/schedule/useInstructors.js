import {useTranslation} from 'react-i18next';
import {useColors} from '@/context/theme';
import {activeInstructors, useMembers} from '@/stores/members';

/** How the schedule names and colours the people on its events. A colour is `{fill, ink}`. */
export const useInstructors = () => {
    const {t} = useTranslation();
    const colors = useColors();
    const members = useMembers().data ?? [];
    const order = activeInstructors(members)
        .map(({id}) => id)
        .sort();
    const plain = {fill: colors.well, ink: colors.muted};

    const memberOf = (userId) => members.find((member) => member.userId === userId);
    const hasLeft = (userId) => memberOf(userId)?.status === 'inactive';
    const nameOf = (userId) => {
        const name = memberOf(userId)?.label ?? '';
        return hasLeft(userId) ? t('schedule.whoLeft', {name}) : name;
    };
    const colorOf = (userId) => {
        const {id, role} = memberOf(userId) ?? {};
        if (role === 'director') return {fill: colors.accentSoft, ink: colors.accent};
        return colors.people[order.indexOf(id) % colors.people.length] ?? plain;
    };

    return {
        nameOf,
        colorOf,
        /** The first instructor's colour, unless the academy is closed. */
        colorOfSlot: ({event, isClosed}) =>
            isClosed ? plain : colorOf(event.instructorIds.find((id) => !hasLeft(id))),
        /** Everyone on it has left, and it is still to be held. */
        isUnstaffed: ({event: {instructorIds}, isPast}) =>
            !isPast && instructorIds.length > 0 && instructorIds.every(hasLeft),
    };
};
