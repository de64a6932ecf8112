import type {
  Dependencies,
  KeyValueStorage,
  LocalNotification,
} from '../../src/types/dependencies.types';
import { HOUR_MS } from '../../src/utils/time';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import {
  createFakeBackgroundTasks,
  createFakeLifecycle,
} from '../fakes/fakeDevice';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFictionalFeedSource } from '../fakes/fictionalFeedSite';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createFictionalSources } from './fictionalSources';
import { getScenario } from './scenarios';
import { simulateVisits } from './simulateVisits';
import { loadTimeline } from './timeline';

/** What the phone entry and the preview entry each supply. */
interface ScenarioHost {
  device: Partial<Dependencies>;
  /** Survives a reload, unlike the scenarios' memory storage. */
  createPersistentStorage(name: string): KeyValueStorage;
  devServerUrl: string;
  onNotificationsChange?(shownNotifications: LocalNotification[]): void;
}

/** Returns the dependencies of the scenario `name`, and functions that act as the world and the system would. */
export const startScenario = async (name: string, host: ScenarioHost) => {
  const scenario = getScenario(name);
  const createStorage = (databaseName: string) =>
    scenario.isPersistent
      ? host.createPersistentStorage(databaseName)
      : createMemoryStorage();
  const timeline = await loadTimeline(createStorage('terrabrief-dev-timeline'));
  const now = timeline.startedAt;

  const baseDependencies = createFakeDependencies({
    sources: createFictionalSources({ ...scenario, now }),
    createFeedSource: feed => createFictionalFeedSource(feed, now),
    userStorage: createStorage('terrabrief-dev'),
    cacheStorage: createStorage('terrabrief-dev-cache'),
    ...host.device,
  });
  if (!timeline.isResumed) {
    const { cacheStorage } = baseDependencies;
    await cacheStorage.removeMany(await cacheStorage.getAllKeys());
    if (scenario.hasHistory) {
      await simulateVisits(baseDependencies);
    }
    await timeline.saveState();
  }
  const overrides = await scenario.createOverrides?.(host.devServerUrl);
  const { clock, sources } = { ...baseDependencies, ...overrides };

  const appLifecycle = createFakeLifecycle();
  baseDependencies.appLifecycle.subscribe(appLifecycle.setForeground);
  const backgroundTasks = createFakeBackgroundTasks(scenario.isRestricted);
  const notifications = createFakeNotifications({
    promptResult: scenario.isRestricted ? 'denied' : 'granted',
    onChange: host.onNotificationsChange,
  });
  const getNow = () => clock.getNow() + timeline.getClockOffsetMs();

  const dependencies: Dependencies = {
    ...baseDependencies,
    ...overrides,
    sources: sources.map(timeline.extendSource),
    clock: { getNow },
    appLifecycle,
    backgroundTasks,
    notifications,
  };

  /** Closes the app for `hours`, runs `task`, and opens the app again. */
  const simulateAbsence = async (hours: number, task?: () => Promise<void>) => {
    appLifecycle.setForeground(false);
    timeline.advanceClock(hours * HOUR_MS);
    await task?.();
    appLifecycle.setForeground(true);
  };

  return {
    dependencies,
    pressNotification: notifications.pressNotification,
    advanceClock: async (hours: number): Promise<string> => {
      await simulateAbsence(hours);
      return `The time is now ${new Date(getNow()).toLocaleString()}.`;
    },
    publishSeriousStory: (): string =>
      `The next refresh delivers "${timeline.publishSeriousStory(getNow())}".`,
    runBackgroundRefresh: async (): Promise<string> => {
      if (!backgroundTasks.isScheduled()) {
        return 'Background refresh is off. Switch it on in Settings.';
      }
      await simulateAbsence(0.5, backgroundTasks.runTask);
      return 'The app was closed for 30 minutes, and then its background task was due.';
    },
  };
};
