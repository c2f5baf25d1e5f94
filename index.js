// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { deviceServices } from './src/native/deviceServices';
import { createStoreBilling } from './src/native/storeBilling';

const services = { ...deviceServices, billing: createStoreBilling() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
