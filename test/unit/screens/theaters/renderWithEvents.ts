import type { Dependencies } from '../../../../src/types/dependencies.types';
import {
  createTestDependencies,
  storeEvents,
} from '../../../createTestDependencies';
import { renderApp } from '../../../renderApp';

export type StoredEvents = Parameters<typeof storeEvents>[1];

/** Launches the app with `render` over a stored event cache, and returns its dependencies. */
export const renderWithEvents = async (
  storedEvents: StoredEvents,
  render: (dependencies: Dependencies) => Promise<unknown> = renderApp,
) => {
  const dependencies = createTestDependencies({ sources: [] });
  await storeEvents(dependencies, storedEvents);
  await render(dependencies);
  return dependencies;
};
