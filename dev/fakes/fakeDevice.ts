import type {
  BackgroundTask,
  Connectivity,
} from '../../src/types/dependencies.types';

type Listener = (value: boolean) => void;

/** A boolean that reports its current value to each new listener, and then each change. */
const createObservable = (initialValue: boolean) => {
  const listeners = new Set<Listener>();
  let currentValue = initialValue;
  return {
    subscribe: (listener: Listener) => {
      listeners.add(listener);
      listener(currentValue);
      return () => {
        listeners.delete(listener);
      };
    },
    getValue: () => currentValue,
    setValue: (value: boolean) => {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

export const createFakeConnectivity = (isOnline = true) => {
  const { subscribe, getValue, setValue } = createObservable(isOnline);
  const connectivity: Connectivity = {
    subscribe,
    getConnectionType: async () => (getValue() ? 'wifi' : 'none'),
  };
  return { ...connectivity, setOnline: setValue };
};

export const createFakeLifecycle = () => {
  const { subscribe, setValue } = createObservable(true);
  return { subscribe, setForeground: setValue };
};

export const createFakeBackgroundTasks = (isRestricted = false) => {
  let registeredTask: BackgroundTask | undefined;
  let isScheduled = false;
  return {
    registerTask: (task: BackgroundTask) => {
      registeredTask = task;
    },
    setScheduled: async (value: boolean) => {
      isScheduled = value;
    },
    isRestricted: async () => isRestricted,
    isScheduled: () => isScheduled,
    /** Runs the task as the system would. */
    runTask: async () => {
      if (isScheduled && !isRestricted) {
        await registeredTask?.(new AbortController().signal);
      }
    },
  };
};
