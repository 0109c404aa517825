import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createRepository } from '../repositories/repository';
import { toLocalDate } from '../utils/dates';
import { FAULTS } from './faults';
import { SCENARIOS } from './scenarios/scenarios';
import { createDeviceServices } from './standIns/createDeviceServices';

const query = new URLSearchParams(window.location.search);

/** Returns the entry of `choices` that the query option names, or null. */
function getQueryChoice(optionName, choices) {
  const value = query.get(optionName);
  if (value && !Object.keys(choices).includes(value)) {
    const expected = Object.keys(choices).join(', ');
    throw new Error(`Unknown ${optionName} "${value}"; expected ${expected}`);
  }
  return value ? choices[value] : null;
}

// A scenario keeps its changes for the day, and is then dated anew.
async function openStorage() {
  const writeScenario = getQueryChoice('scenario', SCENARIOS);
  const databaseName = `scutewise-${query.get('scenario') || 'install'}`;
  const storage = createAsyncStorage(databaseName);
  const photoStorage = createAsyncStorage(`${databaseName}-photos`);

  const now = new Date();
  const isCurrent = localStorage.getItem(databaseName) === toLocalDate(now);
  if (writeScenario && (!isCurrent || query.has('reset'))) {
    await Promise.all([storage.clear(), photoStorage.clear()]);
    await writeScenario(storage, now);
    localStorage.setItem(databaseName, toLocalDate(now));
  }
  return { storage, photoStorage };
}

async function startPreview() {
  const { storage, photoStorage } = await openStorage();
  const deviceServices = await createDeviceServices(photoStorage);
  const injectFault = getQueryChoice('fault', FAULTS);
  injectFault?.({ storage, deviceServices });

  // The screen timings measure start-up from this mark.
  performance.mark('app-start');
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { repository: createRepository(storage), deviceServices },
  });
}

startPreview();
