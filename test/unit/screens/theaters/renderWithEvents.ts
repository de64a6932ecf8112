import type { Source } from '../../../../src/types/source.types';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { renderApp } from '../../../renderApp';

export type StoredEvents = Parameters<typeof storeEvents>[1];

/** Launches the app over a stored event cache, and returns its dependencies. */
export const renderWithEvents = async (
  storedEvents: StoredEvents,
  sources: Source[] = [],
) => {
  const dependencies = createTestDependencies({ sources });
  await storeEvents(dependencies, storedEvents);
  await renderApp(dependencies);
  return dependencies;
};
