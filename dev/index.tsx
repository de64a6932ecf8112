import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createDependencies } from '../src/createDependencies';
import { ScenarioApp } from './ScenarioApp';
import type { ScenarioHost } from './scenarios/scenarios';

const SCENARIO_NAME = 'default';

const { appLifecycle, links, deviceLocale, setSystemAppearance, TileMap } =
  createDependencies();

const host: ScenarioHost = {
  device: { appLifecycle, links, deviceLocale, setSystemAppearance, TileMap },
  persistentStorage: createAsyncStorage('terrabrief-dev'),
  devServerUrl: 'http://localhost:8081',
};

AppRegistry.registerComponent(appName, () => () => (
  <ScenarioApp name={SCENARIO_NAME} host={host} />
));
