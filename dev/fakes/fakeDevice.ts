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
    setValue: (value: boolean) => {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

export const createFakeConnectivity = (isOnline = true) => {
  const { subscribe, setValue } = createObservable(isOnline);
  return { subscribe, setOnline: setValue };
};

export const createFakeLifecycle = () => {
  const { subscribe, setValue } = createObservable(true);
  return { subscribe, setForeground: setValue };
};
