import {describeAlert} from '@/helpers/describeAlert';
import {showBanner} from '@/stores/feedback';
import {isInView, readAlerts} from '@/stores/notifications';

/** What they speak of is no longer there for their reader. */
const WITHOUT_SUBJECT = ['task:deleted', 'task:given_away', 'contract:withdrawn'];

const SCREENS = {
    member: (membershipId) => ['InstructorDetail', {membershipId}],
    contract: (contractId) => (contractId ? ['ContractDetail', {contractId}] : ['Contracts']),
    statement: () => ['Statements'],
    parent: (contactId) => ['Conversation', {contactId}],
    message: (contactId) => ['Conversation', {contactId}],
};

/** The screen of an alert's own subject, as `[name, params]`, if it has one. */
export const screenOf = ({type = '', taskId, subjectId}) => {
    if (WITHOUT_SUBJECT.includes(type)) return undefined;
    return taskId ? ['TaskDetail', {taskId}] : SCREENS[type.split(':')[0]]?.(subjectId);
};

/** Also for a reminder, which has at most a `taskId`. */
export const openAlert = (navigation, alert) => {
    if (alert.id && !alert.readAt) readAlerts({ids: [alert.id]});
    navigation.navigate(...(screenOf(alert) ?? ['Tabs', {screen: 'Home'}, {pop: true}]));
};

/** The screen of its subject shows the change itself. */
export const announceAlert = (navigation, alert) => {
    if (isInView(alert) && screenOf(alert)) return;
    const {title, message} = describeAlert(alert);
    showBanner({tone: 'accent', title, message, onPress: () => openAlert(navigation, alert)});
};
