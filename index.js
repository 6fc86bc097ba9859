import 'expo';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';

// Outside any component, because this registers Notifee's background event handler.
const adapters = createNativeAdapters();

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
