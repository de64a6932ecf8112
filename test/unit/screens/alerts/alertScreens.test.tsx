import { act, screen } from '@testing-library/react-native';
import { createFakeBackgroundTasks } from '../../../../dev/fakes/fakeDevice';
import { alertsSlice } from '../../../../src/store/slices/alertsSlice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../../src/utils/time';
import {
  buildAlert,
  createAlertingPhone,
  MAJOR_HEADLINE,
} from '../../../alertFixtures';
import { buildEvent, NOW } from '../../../builders';
import { storeEvents, storeSlice } from '../../../createTestDependencies';
import {
  advanceTime,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../renderApp';

const NEW_READER = { backgroundRefresh: 'off', isWorldAlertEnabled: false };

const ALERT = buildAlert({
  event: buildEvent({ title: 'Dam bursts above Odesa', severity: 5 }),
});

const openScreen = async (
  name,
  {
    preferences,
    alerts = {},
    events = [],
    overrides,
    launchNotificationId = null,
  } = {},
) => {
  const phone = await createAlertingPhone(preferences, overrides);
  const { dependencies } = phone;
  await storeSlice(dependencies.userStorage, alertsSlice, {
    backgroundEnabledAt: NOW,
    ...alerts,
  });
  await storeEvents(dependencies, { items: events });
  jest
    .spyOn(dependencies.notifications, 'getLaunchNotificationId')
    .mockResolvedValue(launchNotificationId);
  await renderApp(dependencies, { routes: [{ name }] });
  await advanceTime();
  return { ...phone, ...dependencies };
};

describe('a new reader', () => {
  let phone;
  beforeEach(async () => {
    phone = await openScreen('Alerts', { preferences: NEW_READER });
  });

  it('is not asked for the permission', async () => {
    expect(await phone.notifications.getPermission()).toBe('undetermined');
  });

  it('is asked for it on switching alerts on', async () => {
    await pressByRole('switch', /^Alerts are off/);

    expect(await phone.notifications.getPermission()).toBe('granted');
  });

  it('schedules the task by accepting the offer', async () => {
    await pressByRole('switch', /^Alerts are off/);

    await pressButton('Always');

    expect(phone.backgroundTasks.isScheduled()).toBe(true);
  });

  it('is warned after declining the offer', async () => {
    await pressByRole('switch', /^Alerts are off/);

    await pressButton('Not now');

    expect(screen.getByText('Background refresh is off')).toBeVisible();
  });
});

it('notices a revoked permission', async () => {
  const { notifications } = await openScreen('Alerts');

  notifications.setPermission('denied');
  await advanceTime();

  expect(screen.getByText('Notifications are blocked')).toBeVisible();
});

it('warns on switching an alert on while notifications are denied', async () => {
  const { notifications } = await openScreen('AlertOptions', {
    preferences: { isWorldAlertEnabled: false },
  });
  notifications.setPermission('denied');

  await pressByRole('switch', /^Major world events/);

  expect(
    screen.getByRole('button', { name: 'Open phone settings' }),
  ).toBeVisible();
});

it('shows in the options that alerts are paused', async () => {
  await openScreen('AlertOptions', { preferences: { areAlertsPaused: true } });

  expect(screen.getByRole('switch', { name: /^Alerts are off/ })).toBeVisible();
});

it('warns when the system restricts background activity', async () => {
  await openScreen('Alerts', {
    overrides: { backgroundTasks: createFakeBackgroundTasks(true) },
  });

  expect(
    screen.getByText('Your phone blocks background activity'),
  ).toBeVisible();
});

it('warns after 12 h without a background check', async () => {
  await openScreen('Alerts', {
    alerts: {
      backgroundEnabledAt: NOW - DAY_MS,
      backgroundCheckTimes: [NOW - 13 * HOUR_MS],
    },
  });

  expect(
    screen.getByText(/No background check for over 12 hours/),
  ).toBeVisible();
});

it('omits an alert that is over 30 days old', async () => {
  await openScreen('Alerts', {
    alerts: { items: [{ ...ALERT, createdAt: NOW - 31 * DAY_MS }] },
  });

  expect(screen.getByText('No alerts yet')).toBeVisible();
});

it('opens a pruned item from the notification that launched the app', async () => {
  await openScreen('Settings', {
    alerts: { items: [ALERT] },
    launchNotificationId: ALERT.id,
  });

  expect(screen.getByText(ALERT.event.title)).toBeVisible();
});

it('opens Alerts from a summary', async () => {
  const { notifications } = await openScreen('Settings');

  await act(async () => notifications.pressNotification('summary:1'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeVisible();
});

it('shows an alert as a toast in the foreground', async () => {
  const { publishReport } = await openScreen('Settings');
  publishReport();

  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByText(`wire.example: ${MAJOR_HEADLINE}`)).toBeOnTheScreen();
});

it('clears the badge of Overview when the reader leaves Alerts', async () => {
  await openScreen('Tabs', { alerts: { items: [ALERT] } });
  await pressButton('Alerts: 1 new alert');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Alerts' })).toBeVisible();
});

it('shows how many alerts a rule would have sent last week', async () => {
  await openScreen('AlertOptions', {
    events: [ALERT.event, buildEvent({ severity: 4 })],
  });

  expect(screen.getByText(/ 1 last week/)).toBeVisible();
});

it('sends a test notification', async () => {
  const { notifications } = await openScreen('AlertOptions');

  await pressButton('Send a test notification');

  expect(notifications.getShownNotifications()).toMatchObject([
    { title: 'Test notification' },
  ]);
});
