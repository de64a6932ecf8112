import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDependencies } from './src/createDependencies';
import { createAppStore } from './src/store/createAppStore';

const dependencies = createDependencies();
const appStore = createAppStore(dependencies);

AppRegistry.registerComponent(appName, () => () => (
  <App dependencies={dependencies} appStore={appStore} />
));
