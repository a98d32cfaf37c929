import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeViews } from './src/services/ios/nativeViews';
import { services } from './src/services/ios/services';
import { startApp } from './src/store/startApp';

const store = startApp(services);

function Root() {
  return createElement(App, { store, services, nativeViews });
}

AppRegistry.registerComponent(appName, () => Root);
