import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDependencies } from './src/createDependencies';

const dependencies = createDependencies();

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} />
));
