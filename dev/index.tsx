import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createDependencies } from '../src/createDependencies';
import { ScenarioApp } from './ScenarioApp';
import { startScenario } from './scenarios/startScenario';

const SCENARIO_NAME = 'default';

const {
  appLifecycle,
  links,
  files,
  deviceLocale,
  setSystemAppearance,
  TileMap,
} = createDependencies();

const scenario = startScenario(SCENARIO_NAME, {
  device: {
    appLifecycle,
    links,
    files,
    deviceLocale,
    setSystemAppearance,
    TileMap,
  },
  createPersistentStorage: createAsyncStorage,
  devServerUrl: 'http://localhost:8081',
});

AppRegistry.registerComponent(appName, () => () => (
  <ScenarioApp scenario={scenario} />
));
