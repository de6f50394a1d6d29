/** Work that the phone's system runs now and then while the app is closed. */
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'catch-up';
// The least that either system allows. Each waits longer whenever it likes.
const EVERY_MINUTES = 15;

const {BackgroundTaskResult, BackgroundTaskStatus} = BackgroundTask;

/** Call it as the bundle loads: the system may start the app with no screen. */
export const defineBackgroundWork = (work) =>
    TaskManager.defineTask(TASK, () =>
        work().then(
            () => BackgroundTaskResult.Success,
            () => BackgroundTaskResult.Failed,
        ),
    );

/** Gives whether this phone runs such work at all. Expo Go and the iOS simulator do not. */
export const setBackgroundWork = async (isWanted) => {
    if ((await BackgroundTask.getStatusAsync()) !== BackgroundTaskStatus.Available) return false;
    if (isWanted) await BackgroundTask.registerTaskAsync(TASK, {minimumInterval: EVERY_MINUTES});
    else await BackgroundTask.unregisterTaskAsync(TASK);
    return true;
};
