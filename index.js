import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { appConfig } from './src/config/appConfig';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const device = createNativeDevice();

function Root() {
  return <App device={device} config={appConfig} />;
}

AppRegistry.registerComponent(appName, () => Root);
