import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState } from 'react-native';
import Share from 'react-native-share';
import { appLifecycle } from '../../../src/services/appLifecycle';
import { createConnectivity } from '../../../src/services/connectivity';
import { links } from '../../../src/services/links';
import { setSystemAppearance } from '../../../src/services/setSystemAppearance';

describe('connectivity', () => {
  it('disables the reachability request', () => {
    createConnectivity();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
      false,
    );
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %p to isOnline %p', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({
      isConnected,
      isInternetReachable: false,
    });

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});

describe('links', () => {
  it('does not treat a canceled share as a failure', async () => {
    await links.shareText({ title: 'Title', message: 'Text' });

    expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
  });
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to isForeground %p', (appState, expected) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  AppState.addEventListener.mock.lastCall[1](appState);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance %s to the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setSystemAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
