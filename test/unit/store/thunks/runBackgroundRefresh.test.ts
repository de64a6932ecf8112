import {
  createFakeEventSource,
  createFakeMapSource,
} from '../../../../dev/fakes/fakeSources';
import { preferencesChanged } from '../../../../src/store/slices/preferencesSlice';
import { startAppStore } from '../../../../src/store/startAppStore';
import { markEventOpened } from '../../../../src/store/thunks/alertThunks';
import {
  clearCache,
  deleteAllData,
} from '../../../../src/store/thunks/deleteData';
import { refreshAllSources } from '../../../../src/store/thunks/refreshSources';
import { startScheduler } from '../../../../src/store/thunks/startScheduler';
import { MINUTE_MS } from '../../../../src/utils/time';
import { createAlertingPhone, MAJOR_HEADLINE } from '../../../alertFixtures';

const startPhone = async (preferences, overrides) => {
  const phone = await createAlertingPhone(preferences, overrides);
  const { store, rehydration } = startAppStore(phone.dependencies);
  await rehydration;
  const { backgroundTasks, notifications } = phone.dependencies;
  const runTaskAfter = async (minutes = 30) => {
    await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
    await backgroundTasks.runTask();
    return notifications.getShownNotifications();
  };
  notifications.setPermission('granted');
  return { ...phone, ...store, runTaskAfter };
};

it('names the publisher in a notification', async () => {
  const { publishReport, runTaskAfter } = await startPhone();
  publishReport();

  expect(await runTaskAfter()).toMatchObject([
    {
      title: 'Major world events',
      body: `wire.example: ${MAJOR_HEADLINE}`,
      isSilent: false,
    },
  ]);
});

it('uses the language of the app', async () => {
  const { publishReport, runTaskAfter } = await startPhone({ language: 'de' });
  publishReport();

  expect(await runTaskAfter()).toMatchObject([
    { title: 'Große Ereignisse weltweit' },
  ]);
});

it('delivers silently in quiet hours', async () => {
  const { publishReport, runTaskAfter } = await startPhone({
    quietHours: { isEnabled: true, startHour: 11, endHour: 14 },
  });
  publishReport();

  expect(await runTaskAfter()).toMatchObject([{ isSilent: true }]);
});

it.each([
  [3, 3],
  [4, 1],
])(
  'shows %i alerts of one refresh in %i notifications',
  async (alertCount, expectedCount) => {
    const { publishReport, runTaskAfter } = await startPhone();
    [
      MAJOR_HEADLINE,
      'Floods kill 60 in Nepal',
      'Gunmen kill 33 in Mali',
      'Bomb kills 15 in Quetta',
    ]
      .slice(0, alertCount)
      .forEach(title => publishReport(title));

    expect(await runTaskAfter()).toHaveLength(expectedCount);
  },
);

it('requests a world feed at most every 30 minutes', async () => {
  const { fetchEvents, runTaskAfter } = await startPhone();
  await runTaskAfter(0);

  await runTaskAfter(15);

  expect(fetchEvents).toHaveBeenCalledTimes(1);
});

it('never requests GDELT', async () => {
  const { getState, runTaskAfter } = await startPhone(
    {},
    { sources: [createFakeEventSource('gdelt')] },
  );

  await runTaskAfter();

  expect(getState().sources.statuses).toEqual({});
});

it('sends no request over mobile data in the mode "wifi"', async () => {
  const { dependencies, fetchEvents, runTaskAfter } = await startPhone({
    backgroundRefresh: 'wifi',
  });
  jest
    .spyOn(dependencies.connectivity, 'getConnectionType')
    .mockResolvedValue('other');

  await runTaskAfter();

  expect(fetchEvents).not.toHaveBeenCalled();
});

it('is not a visit', async () => {
  const { getState, publishReport, runTaskAfter } = await startPhone();
  publishReport();

  await runTaskAfter();

  expect(getState().visit).toEqual({ current: null, previous: null });
});

it('records no check when every news source fails', async () => {
  const { feed, getState, runTaskAfter } = await startPhone();
  feed.status = 503;

  await runTaskAfter();

  expect(getState().alerts.backgroundCheckTimes).toEqual([]);
});

it('does not alert for a report that the reader has opened', async () => {
  const { dispatch, getState, publishReport, runTaskAfter } =
    await startPhone();
  publishReport();
  await dispatch(refreshAllSources());

  dispatch(markEventOpened(getState().events.items[0]));

  expect(await runTaskAfter()).toEqual([]);
});

describe('with a rule that was made after the report was cached', () => {
  let phone;
  beforeEach(async () => {
    phone = await startPhone({ isWorldAlertEnabled: false });
    phone.publishReport();
    await phone.runTaskAfter();
    phone.dispatch(preferencesChanged({ isWorldAlertEnabled: true }));
  });

  it('does not alert', async () => {
    expect(await phone.runTaskAfter()).toEqual([]);
  });

  it('does not alert after the cache is cleared', async () => {
    await phone.dispatch(clearCache());

    expect(await phone.runTaskAfter()).toEqual([]);
  });
});

describe('after an alert', () => {
  let phone;
  beforeEach(async () => {
    phone = await startPhone();
    phone.publishReport();
    await phone.runTaskAfter();
  });

  it('repeats nothing when the cache is cleared', async () => {
    await phone.dispatch(clearCache());

    await phone.runTaskAfter();

    expect(phone.getState().alerts.items).toHaveLength(1);
  });

  it('repeats nothing when another report of the story follows a cleared cache', async () => {
    await phone.dispatch(clearCache());
    phone.feed.records.length = 0;
    phone.publishReport('21 killed as missile hits Odesa');

    await phone.runTaskAfter();

    expect(phone.getState().alerts.items).toHaveLength(1);
  });

  it('removes the notification when all data is deleted', async () => {
    await phone.dispatch(deleteAllData());

    expect(phone.dependencies.notifications.getShownNotifications()).toEqual(
      [],
    );
  });

  it('stops the task when all data is deleted', async () => {
    await phone.dispatch(deleteAllData());

    expect(phone.dependencies.backgroundTasks.isScheduled()).toBe(false);
  });
});

it('ends a pause when the reader adds a rule', async () => {
  const { dispatch, getState } = await startPhone({
    isWorldAlertEnabled: false,
    areAlertsPaused: true,
  });

  dispatch(preferencesChanged({ isWorldAlertEnabled: true }));

  expect(getState().preferences.areAlertsPaused).toBe(false);
});

it('records a timeout for a source that outlasts the task', async () => {
  const { dependencies, getState } = await startPhone(
    {},
    { sources: [createFakeMapSource('gdacs', { delayMs: Infinity })] },
  );

  dependencies.backgroundTasks.runTask();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(getState().sources.statuses.gdacs.lastError.code).toBe('timeout');
});

it('notifies when the reader leaves before a refresh has ended', async () => {
  const { dependencies, dispatch, publishReport } = await startPhone();
  dependencies.sources.push(
    createFakeEventSource('gdelt', { delayMs: Infinity }),
  );
  publishReport();
  dispatch(startScheduler());
  await jest.advanceTimersByTimeAsync(5000);

  dependencies.appLifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(dependencies.notifications.getShownNotifications()).toHaveLength(1);
});
