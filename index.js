import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './device/createDeviceServices';
import {
  excludeStorageFromICloud,
  openKeyValueStorage,
} from './device/keyValueStorage';
import { createRepository } from './repositories/repository';

const repository = createRepository(openKeyValueStorage());
const deviceServices = createDeviceServices();

// Not awaited: the app works without it, and every launch applies it again.
excludeStorageFromICloud();

function Root() {
  return <App repository={repository} deviceServices={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
