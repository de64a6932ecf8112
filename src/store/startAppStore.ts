import { createAppStore, type AppStore } from './createAppStore';
import { notificationPressed } from './slices/runtimeSlice';
import type { StoreDependencies } from './store.types';
import { runBackgroundRefresh } from './thunks/runBackgroundRefresh';
import { updateBackgroundSchedule } from './thunks/updateBackgroundSchedule';

/** Creates the one store of the process, and registers what the system calls while no screen exists. */
export const startAppStore = (dependencies: StoreDependencies): AppStore => {
  const appStore = createAppStore(dependencies);
  const { store, rehydration } = appStore;

  dependencies.backgroundTasks.registerTask(async signal => {
    await rehydration;
    await store.dispatch(runBackgroundRefresh(signal));
  });
  dependencies.notifications.subscribeToPresses(async notificationId => {
    await rehydration;
    store.dispatch(notificationPressed(notificationId));
  });
  rehydration.then(() => store.dispatch(updateBackgroundSchedule()));

  return appStore;
};
