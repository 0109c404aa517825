import { loadCollection } from '../../store/collectionThunks';
import { createAppStore } from '../../store/createAppStore';
import { buildSnapshot, NOW } from '../builders';
import { createFakeDeviceServices } from '../fakeDeviceServices';
import { createFakeRepository } from '../fakeRepository';

/** Stops the clock at NOW in each test of the file; timers stay real. */
export function freezeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW, doNotFake: ['setTimeout'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export async function launchStoreOn(
  repository,
  deviceServices = createFakeDeviceServices(),
) {
  const store = createAppStore({ repository, deviceServices });
  await store.dispatch(loadCollection());
  return {
    repository,
    deviceServices,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
  };
}

/** Resolves to a loaded store over a fake repository that holds `histories`. */
export const launchStore = (...histories) =>
  launchStoreOn(createFakeRepository(buildSnapshot(histories)));
