// The entry point of debug builds. It differs from index.js only in its billing.
// The first import must stay first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { deviceServices } from '../src/native/deviceServices';
import { BILLING_MODES, createFakeBilling } from './billing.fake';

const billing = createFakeBilling(deviceServices.storage);

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing: ${mode}`, () => billing.setMode(mode));
}

const services = { ...deviceServices, billing };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
