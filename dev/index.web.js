import './shareAssetRegistry';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { appLifecycle } from '../src/services/appLifecycle';
import { ScenarioApp } from './ScenarioApp';

/** The preview page shows, outside the frame, what a phone would open or share. */
const postToPreviewPage = async (action, text) =>
  window.parent.postMessage({ action, text }, window.location.origin);

const host = {
  device: {
    appLifecycle,
    links: {
      openUrl: url => postToPreviewPage('Opened in the browser', url),
      shareText: ({ message }) => postToPreviewPage('Shared', message),
      shareTextFile: ({ baseName, message }) =>
        postToPreviewPage(`Shared as ${baseName}.txt`, message),
    },
    deviceLocale: {
      getLanguageTags: () => [...window.navigator.languages],
      uses24HourClock: () => true,
    },
  },
  persistentStorage: createAsyncStorage('terrabrief-dev'),
  devServerUrl: window.location.origin,
};

const scenarioName =
  new URLSearchParams(window.location.search).get('scenario') ?? 'default';

AppRegistry.registerComponent('Preview', () => () => (
  <ScenarioApp name={scenarioName} host={host} />
));
AppRegistry.runApplication('Preview', {
  rootTag: window.document.getElementById('root'),
});
