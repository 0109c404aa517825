import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillFields,
  openSnake,
  press,
  pressButton,
} from '../actions';
import {
  buildFeeding,
  buildHistory,
  buildSnapshot,
  buildWeight,
  TODAY,
} from '../builders';
import { renderApp } from '../renderApp';

async function openMenuItem(name, historyOverrides) {
  const app = await renderApp({ histories: [buildHistory(historyOverrides)] });
  await openSnake();
  await chooseMenuItem(name);
  return { ...app, getRecords: () => app.repository.getSnapshot().records };
}

test('deleting a snake removes all of its records', async () => {
  const { getRecords } = await openMenuItem('Delete snake', {
    weights: [buildWeight()],
    feedings: [buildFeeding()],
  });

  expect(screen.getByText('No snakes yet')).toBeVisible();
  expect(getRecords()).toEqual(buildSnapshot().records);
});

test('a snake stays when its deletion is not confirmed', async () => {
  const { repository, deviceServices } = await renderApp({
    histories: [buildHistory()],
  });
  deviceServices.dialogs.confirm.mockResolvedValue(false);
  await openSnake();

  await chooseMenuItem('Delete snake');

  expect(repository.getSnapshot().records.snakes).toHaveLength(1);
});

test('a renamed snake shows its new name', async () => {
  await openMenuItem('Edit snake');

  fillFields({ Name: ' Cinder ' });
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Cinder' })).toBeVisible();
});

test('an edit keeps the photo', async () => {
  const { getRecords } = await openMenuItem('Edit snake', {
    snake: { photoUri: 'ember.jpg' },
  });

  await pressButton('Save');

  expect(getRecords().snakes).toMatchObject([{ photoUri: 'ember.jpg' }]);
});

test('removing the photo deletes its file', async () => {
  const { deviceServices } = await openMenuItem('Edit snake', {
    snake: { photoUri: 'ember.jpg' },
  });

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(deviceServices.photoStore.deletePhoto).toHaveBeenCalledWith(
    'ember.jpg',
  );
});

test.each([
  [true, 30],
  [false, 29],
])(
  'answering %s to a species change gives an edited habitat a minimum of %i',
  async (answer, warmMinC) => {
    const { getRecords, deviceServices } = await openMenuItem('Edit snake');
    deviceServices.dialogs.confirm.mockResolvedValue(answer);

    await press('radio', 'Ball python');
    await pressButton('Save');

    expect(getRecords()).toMatchObject({
      snakes: [{ speciesId: 'ball-python' }],
      habitats: [{ warmMinC }],
    });
  },
);

test('changing to a species that cannot brumate ends the brumation', async () => {
  const feedingPause = {
    reason: 'brumation',
    startDate: '2026-06-01',
    endDate: null,
  };
  const { getRecords } = await openMenuItem('Edit snake', {
    snake: { feedingPause },
  });

  await press('radio', 'Ball python');
  await pressButton('Save');

  expect(getRecords().snakes[0].feedingPause.endDate).toBe(TODAY);
});

test('an edited habitat changes the advice', async () => {
  await openMenuItem('Edit habitat');

  fillFields({ 'Warm side minimum': '31' });
  await pressButton('Save');

  expect(screen.getByText('Warm side too low')).toBeVisible();
});

test('"Reset to guide" restores the values of the guide', async () => {
  const { getRecords } = await openMenuItem('Edit habitat');

  await pressButton('Reset to guide');
  await pressButton('Save');

  expect(getRecords().habitats).toMatchObject([
    { warmMinC: 28, feedIntervalDays: 10 },
  ]);
});

test('a snake without a habitat asks for one', async () => {
  const { repository } = await renderApp({
    histories: [buildHistory({ habitat: null })],
  });
  await openSnake();

  await pressButton(/Set up the habitat/);
  await pressButton('Save');

  expect(repository.getSnapshot().records.habitats).toHaveLength(1);
});

test('a snake links to its guide', async () => {
  await openMenuItem('Species guide');

  expect(screen.getByText('Pantherophis guttatus')).toBeVisible();
});

test('a health note is listed after it is added', async () => {
  await openMenuItem('Health notes');

  await pressButton('Add note');
  await press('radio', 'Medication');
  fillFields({ Notes: 'Mite spray' });
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Medication · Today' }),
  ).toHaveTextContent(/Mite spray/);
});

test('an archived snake leaves the Overview and keeps its history', async () => {
  const { getRecords } = await openMenuItem('Archive snake');

  await press('radio', /Rehomed/);
  await pressButton('Archive snake');
  await pressButton('Back');

  expect(screen.queryByTestId('snake-card')).toBeNull();
  expect(getRecords().readings).toHaveLength(1);
});

test('an archived snake can be viewed and brought back', async () => {
  await renderApp({
    histories: [
      buildHistory({ snake: { archive: { reason: 'rehomed', date: TODAY } } }),
    ],
  });

  await pressButton('1 archived snake');
  await pressButton(/Rehomed on 15 Jun/);
  await pressButton('Bring back');

  expect(screen.getByText('Comfortable')).toBeVisible();
});

test('"Reset to guide" keeps the keeper’s own enclosure note', async () => {
  await openMenuItem('Edit habitat', { habitat: { enclosureNote: 'Oak viv' } });

  await pressButton('Reset to guide');

  expect(screen.getByLabelText(/^Enclosure size/)).toHaveDisplayValue(
    'Oak viv',
  );
});
