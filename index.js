import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/platform/native/native-services';
import { runBackgroundSync } from './src/services/notifications/background-sync';

const services = createNativeServices(runBackgroundSync);

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
