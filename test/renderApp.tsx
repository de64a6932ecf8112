import type { InitialState } from '@react-navigation/native';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { App } from '../src/App';
import { TAB_ROLE } from '../src/navigation/TabBar';
import { startAppStore } from '../src/store/startAppStore';
import type { Dependencies } from '../src/types/dependencies.types';

/** Long enough for writes of user records and for animations to finish. */
const SETTLE_TIME_MS = 1000;

export const advanceTime = (durationMs = SETTLE_TIME_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Launches the whole app, and waits for stored state and for sources without a delay. */
export const renderApp = async (
  dependencies: Dependencies,
  initialNavigationState?: InitialState,
) => {
  const appStore = startAppStore(dependencies);
  render(
    <App
      dependencies={dependencies}
      appStore={appStore}
      initialNavigationState={initialNavigationState}
    />,
  );
  await advanceTime(0);
  await advanceTime(0);
  return appStore.store;
};

/** Launches the app on a tab, without rendering Overview first. */
export const renderTab = (dependencies: Dependencies, name: string) =>
  renderApp(dependencies, {
    routes: [{ name: 'Tabs', state: { routes: [{ name }] } }],
  });

/** Launches the app on a stack screen, with no screen beneath it. */
export const renderScreen = (
  dependencies: Dependencies,
  name: string,
  params?: object,
) => renderApp(dependencies, { routes: [{ name, params }] });

/** Launches a new store over the same storage. */
export const restartApp = async (dependencies: Dependencies) => {
  screen.unmount();
  await advanceTime(0);
  await renderApp(dependencies);
};

export const pressByRole = async (role: string, name: string | RegExp) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
};

export const pressButton = (name: string | RegExp) =>
  pressByRole('button', name);

export const getTab = (name: string) =>
  within(screen.getByTestId('tab-bar')).getByRole(TAB_ROLE, { name });

export const openTab = async (name: string) => {
  fireEvent.press(getTab(name));
  await advanceTime();
};

export const typeText = async (label: string | RegExp, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

/** Pulls the refresh control of the visible screen. */
export const pullToRefresh = async () => {
  const refreshControl = screen
    .UNSAFE_getAllByType(RefreshControl)
    .find(control => !isHiddenFromAccessibility(control));
  await act(async () => {
    refreshControl.props.onRefresh();
  });
  await advanceTime();
};
