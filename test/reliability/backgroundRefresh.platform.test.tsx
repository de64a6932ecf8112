import NetInfo from '@react-native-community/netinfo';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch/src/NativeBackgroundFetch';
import notifyKit, { EventType } from 'react-native-notify-kit';
import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { createBackgroundTasks } from '../../src/services/backgroundTasks';
import { createConnectivity } from '../../src/services/connectivity';
import { notifications } from '../../src/services/notifications';
import { startAppStore } from '../../src/store/startAppStore';
import { startScheduler } from '../../src/store/thunks/startScheduler';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/utils/time';
import { createAlertingPhone } from '../alertFixtures';
import { NOW } from '../builders';
import { startStore } from '../startStore';

const TASK_ID = 'react-native-background-fetch';

const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(() => {});

let phone;

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
  NetInfo.refresh.mockResolvedValue({ type: 'cellular', isConnected: true });
  phone = await createAlertingPhone(
    {},
    { notifications, connectivity: createConnectivity() },
  );
  phone.publishReport();
});

/** Evaluates what index.js does, in a process that has no screen. */
const startProcess = async (overrides = {}) => {
  jest.clearAllTimers();
  const { store } = startAppStore({
    ...phone.dependencies,
    backgroundTasks: createBackgroundTasks(),
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(0);
  return store;
};

const sendSystemEvent = async ({ timeout = false, durationMs = 0 } = {}) => {
  const event = { taskId: TASK_ID, timeout };
  if (Platform.OS === 'android') {
    registerHeadlessTask.mock.lastCall[1]()(event);
  } else {
    DeviceEventEmitter.emit('fetch', event);
  }
  await jest.advanceTimersByTimeAsync(durationMs);
};

const runInNewProcess = async time => {
  jest.setSystemTime(time);
  await startProcess();
  await sendSystemEvent();
};

const readOutcome = async () => {
  const { events, alerts } = (await startStore(phone.dependencies)).getState();
  return {
    eventCount: events.items.length,
    alertCount: alerts.items.length,
    notificationCount: notifyKit.displayNotification.mock.calls.length,
  };
};

const ONE_OF_EACH = { eventCount: 1, alertCount: 1, notificationCount: 1 };

it('has written everything when it reports completion of a headless start', async () => {
  let outcome;
  NativeBackgroundFetch.finish.mockImplementationOnce(() => {
    jest.clearAllTimers();
    outcome = readOutcome();
  });

  await runInNewProcess(NOW);

  expect(await outcome).toEqual(ONE_OF_EACH);
});

describe('with a source that never responds', () => {
  beforeEach(async () => {
    const unresponsiveSource = createFakeEventSource('npr', {
      delayMs: Infinity,
    });
    await startProcess({
      sources: [...phone.dependencies.sources, unresponsiveSource],
    });
  });

  it('reports completion within 25 s', async () => {
    await sendSystemEvent({ durationMs: 25 * SECOND_MS });

    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('reports completion on a system timeout', async () => {
    await sendSystemEvent();

    await sendSystemEvent({ timeout: true });

    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('keeps the other response on a system timeout', async () => {
    await sendSystemEvent();

    await sendSystemEvent({ timeout: true });

    expect(await readOutcome()).toEqual(ONE_OF_EACH);
  });
});

it('repeats nothing after being killed between the notification and the last write', async () => {
  notifyKit.displayNotification.mockImplementationOnce(
    () => new Promise(() => {}),
  );
  await runInNewProcess(NOW);

  await runInNewProcess(NOW + HOUR_MS);

  expect(await readOutcome()).toEqual(ONE_OF_EACH);
});

it('notifies in the next run after being killed during the write of the alert', async () => {
  await startProcess({
    userStorage: {
      ...phone.dependencies.userStorage,
      setMany: () => new Promise(() => {}),
    },
  });
  await sendSystemEvent({ durationMs: 3 * SECOND_MS });

  await runInNewProcess(NOW + HOUR_MS);

  expect(await readOutcome()).toEqual(ONE_OF_EACH);
});

it('records one alert, without a notification, when the app opens during the refresh', async () => {
  phone.feed.delayMs = 5 * SECOND_MS;
  const store = await startProcess();
  await sendSystemEvent({ durationMs: SECOND_MS });

  store.dispatch(startScheduler());
  await jest.advanceTimersByTimeAsync(25 * SECOND_MS);

  expect(await readOutcome()).toEqual({ ...ONE_OF_EACH, notificationCount: 0 });
});

it.each([
  ['is set back by 9 h', -9 * HOUR_MS],
  ['is set forward by 40 days', 40 * DAY_MS],
])(
  'loses and repeats nothing when the clock %s and is then corrected',
  async (_change, offsetMs) => {
    await runInNewProcess(NOW);
    await runInNewProcess(NOW + offsetMs);

    await runInNewProcess(NOW + HOUR_MS);

    expect(await readOutcome()).toEqual(ONE_OF_EACH);
  },
);

describe('while the storage is locked', () => {
  let getMany;
  beforeEach(async () => {
    getMany = jest
      .spyOn(phone.dependencies.userStorage, 'getMany')
      .mockRejectedValue(new Error('The database is locked'));
    await runInNewProcess(NOW);
  });

  it('sends no request', () => {
    expect(phone.fetchEvents).not.toHaveBeenCalled();
  });

  it('reports completion', () => {
    expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('reads it in the first run after it is unlocked', async () => {
    getMany.mockRestore();

    await sendSystemEvent();

    expect(await readOutcome()).toEqual(ONE_OF_EACH);
  });
});

it('passes a press on a notification to the store', async () => {
  const store = await startProcess();

  await notifyKit.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: { id: 'incident:1' } },
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().runtime.pressedNotificationId).toBe('incident:1');
});

it('shows markup in a headline as text', async () => {
  await notifications.showNotification({
    id: 'test',
    title: '',
    body: '<b>5</b>',
  });

  expect(notifyKit.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b&gt;5&lt;/b&gt;', ios: '<b>5</b>' }),
  );
});

it('configures the task at a headless start only on iOS, since that ends a task on Android', async () => {
  await startProcess();

  expect(NativeBackgroundFetch.configure).toHaveBeenCalledTimes(
    Platform.select({ ios: 1, android: 0 }),
  );
});

it('notifies once after a run whose write failed', async () => {
  const setMany = jest
    .spyOn(phone.dependencies.userStorage, 'setMany')
    .mockRejectedValue(new Error('The disk is full'));
  await runInNewProcess(NOW);
  setMany.mockRestore();

  await runInNewProcess(NOW + HOUR_MS);

  expect(await readOutcome()).toEqual(ONE_OF_EACH);
});
