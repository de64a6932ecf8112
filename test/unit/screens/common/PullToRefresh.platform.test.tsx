import { act, fireEvent, screen } from '@testing-library/react-native';
import { SECOND_MS } from '../../../../src/utils/time';
import { createTestDependencies } from '../../../createTestDependencies';
import { advanceTime, renderScreen } from '../../../renderApp';
import { createSpySource } from '../../../settingsFixtures';

// React Native's Jest preset replaces this component with one that has no behaviour.
jest.mock(
  'react-native/Libraries/Components/RefreshControl/RefreshControl',
  () =>
    jest.requireActual(
      'react-native/Libraries/Components/RefreshControl/RefreshControl',
    ),
);

const RESPONSE_DELAY_MS = 3 * SECOND_MS;

const getNativeControl = () =>
  screen.UNSAFE_root.find(
    ({ type }) =>
      typeof type === 'string' &&
      /RCTRefreshControl|SwipeRefreshLayout/.test(type),
  );

/** Sends the event with which the native view reports a pull. */
const pullNativeControl = async () => {
  fireEvent(getNativeControl(), 'refresh');
  await advanceTime(0);
};

const launchWithSource = async () => {
  const source = createSpySource('dw', { delayMs: RESPONSE_DELAY_MS });
  const dependencies = createTestDependencies({ sources: [source] });
  await renderScreen(dependencies, 'Sources');
  await advanceTime(RESPONSE_DELAY_MS);
  source.fetchEvents.mockClear();
  const goOffline = () =>
    act(async () => dependencies.connectivity.setOnline(false));
  return { fetchEvents: source.fetchEvents, goOffline };
};

it('requests the sources', async () => {
  const { fetchEvents } = await launchWithSource();

  await pullNativeControl();

  expect(fetchEvents).toHaveBeenCalledTimes(1);
});

it('shows the indicator until the response arrives', async () => {
  await launchWithSource();

  await pullNativeControl();
  expect(getNativeControl()).toHaveProp('refreshing', true);

  await advanceTime(RESPONSE_DELAY_MS);
  expect(getNativeControl()).toHaveProp('refreshing', false);
});

it('hides the indicator when the connection is lost', async () => {
  const { goOffline } = await launchWithSource();
  await pullNativeControl();

  await goOffline();

  expect(getNativeControl()).toHaveProp('refreshing', false);
});

it('does nothing while offline', async () => {
  const { fetchEvents, goOffline } = await launchWithSource();
  await goOffline();

  await pullNativeControl();

  expect(fetchEvents).not.toHaveBeenCalled();
  expect(getNativeControl()).toHaveProp('refreshing', false);
});
