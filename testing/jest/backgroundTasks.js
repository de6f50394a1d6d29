/**
 * Stands in for expo-task-manager and expo-background-task, with the refusals that their sources have.
 * `system` is the phone's scheduler, for tests to read and to run.
 */
import {AppState} from 'react-native';

const BackgroundTaskStatus = {Restricted: 1, Available: 2};
const BackgroundTaskResult = {Success: 1, Failed: 2};
const executors = new Map();

let isBundleLoaded = false;
Promise.resolve().then(() => (isBundleLoaded = true));

export const system = {
    reset: () => Object.assign(system, {status: BackgroundTaskStatus.Available, registered: new Map()}),
    restrict: () => (system.status = BackgroundTaskStatus.Restricted),
    /** Runs the registered tasks, which the system does only behind the user's back. Gives the names of their results. */
    async wake() {
        if (AppState.currentState !== 'background') return [];
        const run = (taskName) => executors.get(taskName)({data: null, error: null, executionInfo: {taskName}});
        const results = await Promise.all([...system.registered.keys()].map(run));
        return results.map((result) => Object.keys(BackgroundTaskResult)[result - 1]);
    },
};
system.reset();

export const taskManager = {
    defineTask(name, executor) {
        // An app that starts in the background mounts no component, and an undefined task is unregistered.
        if (isBundleLoaded) throw new Error(`"${name}" was defined after the bundle finished loading`);
        executors.set(name, executor);
    },
};

export const backgroundTask = {
    BackgroundTaskStatus,
    BackgroundTaskResult,
    getStatusAsync: async () => system.status,
    async registerTaskAsync(name, options = {}) {
        if (!executors.has(name)) throw new Error(`Task '${name}' is not defined.`);
        if (system.status === BackgroundTaskStatus.Available && !system.registered.has(name))
            system.registered.set(name, options);
    },
    unregisterTaskAsync: async (name) => void system.registered.delete(name),
};
