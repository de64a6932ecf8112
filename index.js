import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDependencies } from './src/createDependencies';
import { startAppStore } from './src/store/startAppStore';

const dependencies = createDependencies();
const appStore = startAppStore(dependencies);

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} appStore={appStore} />
));
