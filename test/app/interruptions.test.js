import { act, screen } from '@testing-library/react-native';
import { chooseMenuItem, fillFields, openSnake, pressButton } from '../actions';
import { buildHistory } from '../builders';
import { advanceTime, renderApp } from '../renderApp';

/** Makes `repository[method]` wait until the returned function is called. */
function suspendWrite(repository, method) {
  const write = repository[method];
  let resume;
  const resumed = new Promise(resolve => {
    resume = resolve;
  });
  repository[method] = (...args) => resumed.then(() => write(...args));

  return async function finishWrite() {
    resume();
    await advanceTime(20);
  };
}

const tapReminder = ({ notifications }) =>
  act(async () => notifications.emitPress());

test('a form that is saved behind a reminder closes itself, not Feeding day', async () => {
  const { repository, deviceServices } = await renderApp({
    histories: [buildHistory()],
  });
  await openSnake('Ember', 'Weight');
  await pressButton('Log weight');
  fillFields({ Weight: '240' });
  const finishWrite = suspendWrite(repository, 'commit');
  await pressButton('Save');

  await tapReminder(deviceServices);
  await finishWrite();

  expect(screen.getByRole('heading', { name: 'Feeding day' })).toBeVisible();
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Weights' })).toBeVisible();
});

test('no form can be opened while its snake is being deleted', async () => {
  const { repository } = await renderApp({ histories: [buildHistory()] });
  await openSnake();
  suspendWrite(repository, 'removeSnake');

  await chooseMenuItem('Delete snake');

  expect(screen.getByText('Deleting the records…')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Log reading' })).toBeNull();
});

test('a reminder does not open Feeding day over a restore', async () => {
  const { deviceServices } = await renderApp();
  await pressButton('Restore a backup');

  await tapReminder(deviceServices);

  expect(screen.queryByRole('heading', { name: 'Feeding day' })).toBeNull();
});
