import { act, render, screen } from '@testing-library/react-native';
import App from '../App';
import { buildSnapshot, NOW } from './builders';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { createFakeRepository } from './fakeRepository';

afterEach(() => {
  jest.useRealTimers();
});

/** Advances the fake clock and runs the promises that this releases. */
export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/**
 * Renders the whole app on a fake clock set to `now`, and waits for it to load.
 * `histories` and `settings` fill the default repository.
 */
export async function renderApp({
  histories = [],
  settings,
  now = NOW,
  repository = createFakeRepository(buildSnapshot(histories, settings)),
  deviceServices = createFakeDeviceServices(),
} = {}) {
  jest.useFakeTimers({ now });
  render(<App repository={repository} deviceServices={deviceServices} />);
  await advanceTime(0);
  while (screen.queryByLabelText('Loading your snakes')) {
    await advanceTime(1);
  }
  return { repository, deviceServices };
}
