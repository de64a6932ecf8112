import { createFakeEventSource } from '../../dev/fakes/fakeSources';
import { refreshAllSources } from '../../src/store/thunks/refreshSources';
import { startScheduler } from '../../src/store/thunks/startScheduler';
import { HOUR_MS } from '../../src/utils/time';
import { createTestDependencies } from '../createTestDependencies';
import { startStore } from '../startStore';

const launchWithCorruptSlice = async (sliceName: string) => {
  const source = createFakeEventSource('dw');
  const fetchEvents = jest.spyOn(source, 'fetchEvents');
  const dependencies = createTestDependencies({ sources: [source] });
  dependencies.userStorage.entries.set(sliceName, `${sliceName}/1/0`);
  const { dispatch } = await startStore(dependencies);
  dispatch(startScheduler());
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  return { dispatch, fetchEvents };
};

it('sends no automatic request while the disabled sources are unknown', async () => {
  const { fetchEvents } = await launchWithCorruptSlice('preferences');

  expect(fetchEvents).not.toHaveBeenCalled();
});

it('still allows a manual refresh', async () => {
  const { dispatch, fetchEvents } = await launchWithCorruptSlice('preferences');

  await dispatch(refreshAllSources());

  expect(fetchEvents).toHaveBeenCalledTimes(1);
});

it('refreshes automatically when only the pins are unreadable', async () => {
  const { fetchEvents } = await launchWithCorruptSlice('pins');

  expect(fetchEvents).toHaveBeenCalled();
});
