import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  openSnake,
  pickDate,
  press,
  pressButton,
} from '../actions';
import { buildHistory, buildReading } from '../builders';
import { advanceTime, renderApp } from '../renderApp';

async function openReadingForm({ readings = [], ...options } = {}) {
  const app = await renderApp({
    histories: [buildHistory({ readings })],
    ...options,
  });
  await openSnake();
  await pressButton('Log reading');
  return app;
}

async function saveReading(textsByLabel) {
  fillFields(textsByLabel);
  await pressButton('Save');
}

const getStoredReadings = repository =>
  repository.getSnapshot().records.readings;

test('a warm side of 25 °C turns the ring red with "Warm side too low"', async () => {
  await openReadingForm();

  await saveReading({ 'Warm side': '25' });

  expect(screen.getByTestId('status-ring-critical')).toBeVisible();
  expect(screen.getByText('Warm side too low')).toBeVisible();
});

test('a reading back in range turns the ring green', async () => {
  await openReadingForm({ readings: [buildReading({ warmC: 25 })] });

  await saveReading({ 'Warm side': '30', 'Cool side': '23', Humidity: '50' });

  expect(screen.getByTestId('status-ring-ok')).toBeVisible();
  expect(screen.getByText('Comfortable')).toBeVisible();
});

test('a gauge tells a screen reader that its value is out of range', async () => {
  await renderApp({
    histories: [buildHistory({ readings: [buildReading({ warmC: 25 })] })],
  });

  await openSnake();

  expect(
    screen.getByLabelText('Warm side 25 °C, too low, ideal 29–32'),
  ).toBeVisible();
});

test('a reading needs at least one value', async () => {
  await openReadingForm();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least one/);
});

test('a reading is stored at the picked date and time', async () => {
  const { repository } = await openReadingForm();

  await pickDate('Date', new Date(2026, 5, 10));
  await pickDate('Time', new Date(2026, 5, 15, 21, 30));
  await saveReading({ Humidity: '0' });

  expect(getStoredReadings(repository)).toMatchObject([
    { takenAt: new Date(2026, 5, 10, 21, 30).toISOString(), humidity: 0 },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'answering %s to a reading of 8 °C stores %i',
  async (answer, expectedCount) => {
    const { repository, deviceServices } = await openReadingForm();
    deviceServices.dialogs.confirm.mockResolvedValue(answer);

    await saveReading({ 'Warm side': '8' });

    expect(getStoredReadings(repository)).toHaveLength(expectedCount);
  },
);

test('a reading typed in °F is stored in °C', async () => {
  const { repository } = await openReadingForm({ settings: { tempUnit: 'F' } });

  await saveReading({ 'Warm side': '86' });

  expect(getStoredReadings(repository)).toMatchObject([{ warmC: 30 }]);
});

test('a failed write shows a toast and keeps the input', async () => {
  const { repository } = await openReadingForm();
  repository.failNextWrite();

  await saveReading({ 'Warm side': '30' });

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Warm side')).toHaveDisplayValue('30');
});

test('Save tapped twice stores one record', async () => {
  const { repository } = await openReadingForm();
  fillFields({ 'Warm side': '30' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(20);

  expect(getStoredReadings(repository)).toHaveLength(1);
});

test('a form with unsaved input stays open when the keeper keeps editing', async () => {
  const { deviceServices } = await openReadingForm();
  deviceServices.dialogs.confirm.mockResolvedValue(false);
  fillFields({ 'Warm side': '30' });

  await pressButton('Back');

  expect(screen.getByLabelText('Warm side')).toHaveDisplayValue('30');
});

test('a form with unsaved input closes when the keeper discards it', async () => {
  await openReadingForm();
  fillFields({ 'Warm side': '30' });

  await pressButton('Back');

  expect(screen.getByText('No readings yet')).toBeVisible();
});

test('an untouched form closes without asking', async () => {
  const { deviceServices } = await openReadingForm();

  await pressButton('Back');

  expect(deviceServices.dialogs.confirm).not.toHaveBeenCalled();
});

describe('one reading for several snakes', () => {
  const histories = [
    buildHistory({
      snake: { id: 'a', name: 'Ember', rack: 'Rack A' },
      readings: [],
    }),
    buildHistory({
      snake: { id: 'b', name: 'Monty', rack: 'rack a' },
      habitat: { warmMinC: 31 },
      readings: [],
    }),
    ...['c', 'd', 'e', 'f'].map(id =>
      buildHistory({ snake: { id, name: id }, readings: [] }),
    ),
  ];

  async function saveRackReading() {
    const app = await renderApp({ histories });
    await pressButton('Group reading');
    await pressButton(/^Snakes: /);
    await press('checkbox', /^Rack A$/);
    await pressButton('Done · 2 snakes');
    await saveReading({ 'Warm side': '30' });
    return app;
  }

  test('each snake of the rack is judged against its own habitat', async () => {
    await saveRackReading();

    expect(
      screen.getByRole('button', { name: /^Ember, Comfortable/ }),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: /^Monty, Check, Warm side too low/ }),
    ).toBeVisible();
  });

  test('one undo removes every record', async () => {
    const { repository } = await saveRackReading();

    await pressButton('Undo');

    expect(getStoredReadings(repository)).toEqual([]);
  });

  test('at least one snake must be chosen', async () => {
    await renderApp({ histories });
    await pressButton('Group reading');

    await saveReading({ 'Warm side': '30' });

    expect(screen.getByText('Choose at least one snake.')).toBeVisible();
  });

  test('an owner of one snake is not asked to choose', async () => {
    await openReadingForm();

    expect(screen.queryByRole('button', { name: /^Snakes: / })).toBeNull();
  });
});

test('a reading equal to the limit shown in °F is in range', async () => {
  await renderApp({
    histories: [buildHistory({ habitat: { warmMinC: 28.3 } })],
    settings: { tempUnit: 'F' },
  });
  await openSnake();
  await pressButton('Log reading');

  await saveReading({ 'Warm side': '82.9' });

  expect(screen.getByTestId('status-ring-ok')).toBeVisible();
});

test('a temperature with three decimals is not taken for thousands', async () => {
  const { repository } = await openReadingForm();

  await saveReading({ 'Warm side': '30.125' });

  expect(getStoredReadings(repository)).toMatchObject([{ warmC: 30.125 }]);
});
