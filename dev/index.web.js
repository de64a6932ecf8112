import './shareAssetRegistry';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { browserDevice, postToPreviewPage } from './browserDevice';
import { ScenarioApp } from './ScenarioApp';
import { startScenario } from './scenarios/startScenario';

const scenarioName =
  new URLSearchParams(window.location.search).get('scenario') ?? 'default';

const scenario = startScenario(scenarioName, {
  device: browserDevice,
  createPersistentStorage: createAsyncStorage,
  devServerUrl: window.location.origin,
  onNotificationsChange: notifications => postToPreviewPage({ notifications }),
});

// Each control of the preview page names a function of the scenario.
window.addEventListener('message', async ({ origin, data }) => {
  if (origin === window.location.origin && data.command) {
    const text = await (await scenario)[data.command](data.argument);
    postToPreviewPage({ action: 'Simulation', text });
  }
});

AppRegistry.registerComponent('Preview', () => () => (
  <ScenarioApp scenario={scenario} />
));
AppRegistry.runApplication('Preview', {
  rootTag: window.document.getElementById('root'),
});
