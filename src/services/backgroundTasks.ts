import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {
  BackgroundTask,
  BackgroundTasks,
} from '../types/dependencies.types';
import NativeAppConfigAndroid from './specs/NativeAppConfigAndroid';

const FETCH_CONFIG = {
  /** In minutes. Each source has a longer interval of its own. */
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const isRestricted = async (): Promise<boolean> =>
  // The library's status is always "available" on Android.
  NativeAppConfigAndroid?.isBackgroundRestricted() === true ||
  (await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE;

/** Android's schedule outlives the process, and configuring it again would end the running task. */
const isHeadlessStart = (): boolean =>
  Platform.OS === 'android' && AppState.currentState === 'background';

export const createBackgroundTasks = (): BackgroundTasks => {
  let registeredTask: BackgroundTask | undefined;
  let activeController: AbortController | undefined;

  /** The system runs an app less often if it does not report completion. */
  const runTask = async (taskId: string): Promise<void> => {
    activeController = new AbortController();
    try {
      await registeredTask?.(activeController.signal);
    } finally {
      activeController = undefined;
      BackgroundFetch.finish(taskId);
    }
  };

  /** An aborted task writes what it has, and then reports completion itself. */
  const handleTimeout = (taskId: string): void => {
    if (activeController) {
      activeController.abort();
    } else {
      BackgroundFetch.finish(taskId);
    }
  };

  return {
    registerTask: task => {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? handleTimeout(taskId) : runTask(taskId),
      );
    },
    setScheduled: async isScheduled => {
      if (!isScheduled) {
        await BackgroundFetch.stop();
      } else if (!isHeadlessStart()) {
        await BackgroundFetch.configure(
          {
            ...FETCH_CONFIG,
            requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          },
          runTask,
          handleTimeout,
        );
      }
    },
    isRestricted,
  };
};
