import type { WorldEvent } from '../../../../src/types/event.types';
import { buildEvent } from '../../../builders';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { renderScreen } from '../../../renderApp';

export const TITLE = 'Port closed after strike';

/** Launches the app on the detail of the event `port`. */
export const renderItem = async (
  overrides: Partial<WorldEvent> = {},
  otherEvents: WorldEvent[] = [],
) => {
  const dependencies = createTestDependencies();
  const event = buildEvent({ id: 'port', title: TITLE, ...overrides });
  await storeEvents(dependencies, { items: [event, ...otherEvents] });
  await renderScreen(dependencies, 'ItemDetail', { eventId: event.id });
  return dependencies;
};
