import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Sends `appState` to each listener that the mocked AppState still holds. */
export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' &&
      results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () =>
    activeCalls.forEach(([, listener]) => listener(appState)),
  );
}
