import { screen } from '@testing-library/react-native';
import {
  chooseMenuItem,
  fillFields,
  openSnake,
  pickDate,
  press,
  pressButton,
} from '../actions';
import { buildHistory, TODAY } from '../builders';
import { renderApp } from '../renderApp';

async function fillSnakeStep(species = 'Corn snake') {
  await pressButton('Add snake');
  fillFields({ Name: 'Ember' });
  await press('radio', species);
}

async function openHabitatStep(species) {
  await fillSnakeStep(species);
  await pressButton('Next');
}

async function finishWizard(remainingStepCount = 2) {
  for (let step = 0; step < remainingStepCount; step += 1) {
    await pressButton('Next');
  }
  await pressButton('Save');
}

async function switchSpecies(species) {
  await pressButton('Back');
  await press('radio', species);
  await pressButton('Next');
}

test('a fresh install opens on the empty Overview', async () => {
  await renderApp();

  expect(screen.getByText('No snakes yet')).toBeVisible();
});

test('choosing a corn snake pre-fills the habitat from its guide', async () => {
  await renderApp();

  await openHabitatStep();

  expect(screen.getByLabelText('Warm side minimum')).toHaveDisplayValue('28');
  expect(screen.getByLabelText('Humidity maximum')).toHaveDisplayValue('60');
  expect(screen.getByLabelText('Feed every')).toHaveDisplayValue('10');
});

test('a warm minimum above the maximum blocks the step with an inline error', async () => {
  await renderApp();
  await openHabitatStep();

  fillFields({ 'Warm side minimum': '34', 'Warm side maximum': '30' });
  await pressButton('Next');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /minimum can’t be higher than the maximum/,
  );
  expect(screen.getByLabelText('Step 2 of 3')).toBeVisible();
});

test('an inline error goes once the value is corrected', async () => {
  await renderApp();
  await openHabitatStep();
  fillFields({ 'Warm side minimum': '34' });
  await pressButton('Next');

  fillFields({ 'Warm side maximum': '35' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the first step needs a name and a species', async () => {
  await renderApp();
  await pressButton('Add snake');

  await pressButton('Next');

  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText(/Choose a species/)).toBeVisible();
});

test('the habitat of another species starts blank and is required', async () => {
  await renderApp();
  await openHabitatStep('Other');

  await pressButton('Next');

  expect(screen.getByLabelText('Warm side minimum')).toHaveDisplayValue('');
  expect(screen.getAllByText('Enter a number.')).toHaveLength(4);
});

test('a new snake is yellow and asks for a reading', async () => {
  await renderApp();
  await fillSnakeStep();

  await finishWizard();

  expect(
    screen.getByRole('button', {
      name: /^Ember, Check, Log a habitat reading/,
    }),
  ).toBeVisible();
});

test('the wizard stores the details and the first weight', async () => {
  const { repository } = await renderApp();
  await fillSnakeStep();
  await press('radio', 'Female');
  await pickDate('Hatch date', new Date(2026, 0, 1));
  fillFields({ 'Morph (optional)': 'Amel', 'Rack (optional)': 'A' });
  await pressButton('Next');
  await pressButton('Next');

  fillFields({ 'First weight (optional)': '93,5' });
  await pressButton('Save');

  expect(repository.getSnapshot().records).toMatchObject({
    snakes: [
      { sex: 'female', hatchDate: '2026-01-01', morph: 'Amel', rack: 'A' },
    ],
    weights: [{ grams: 93.5, date: TODAY }],
  });
});

test('one tap sets the feeding interval of a young snake', async () => {
  await renderApp();
  await openHabitatStep();

  await press('radio', 'Young: 7 days');

  expect(screen.getByLabelText('Feed every')).toHaveDisplayValue('7');
});

test('a guide shown in °F is stored with its exact °C values', async () => {
  const { repository } = await renderApp({ settings: { tempUnit: 'F' } });
  await openHabitatStep();
  expect(screen.getByLabelText('Warm side minimum')).toHaveDisplayValue('82.4');

  await finishWizard(1);

  expect(repository.getSnapshot().records.habitats).toMatchObject([
    { warmMinC: 28 },
  ]);
});

test('changing the species replaces an unedited habitat without asking', async () => {
  const { deviceServices } = await renderApp();
  await openHabitatStep();

  await switchSpecies('Ball python');

  expect(screen.getByLabelText('Warm side minimum')).toHaveDisplayValue('30');
  expect(deviceServices.dialogs.confirm).not.toHaveBeenCalled();
});

test.each([
  [true, '30'],
  [false, '27'],
])(
  'after a habitat edit, answering %s to a species change gives a minimum of %s',
  async (answer, expectedMinimum) => {
    const { deviceServices } = await renderApp();
    deviceServices.dialogs.confirm.mockResolvedValue(answer);
    await openHabitatStep();
    fillFields({ 'Warm side minimum': '27' });

    await switchSpecies('Ball python');

    expect(screen.getByLabelText('Warm side minimum')).toHaveDisplayValue(
      expectedMinimum,
    );
  },
);

test('going back a step keeps the input', async () => {
  await renderApp();
  await openHabitatStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ember');
});

test('a failed write shows a toast and stays in the wizard', async () => {
  const { repository } = await renderApp();
  await fillSnakeStep();
  repository.failNextWrite();

  await finishWizard();

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('How heavy is Ember?')).toBeVisible();
});

test('"Add another like this" copies the species and habitat but not the photo', async () => {
  const template = buildHistory({
    snake: {
      speciesId: null,
      speciesName: 'Rainbow boa',
      rack: 'B',
      photoUri: 'ember.jpg',
    },
    habitat: { warmMinC: 26.5 },
  });
  const { repository } = await renderApp({ histories: [template] });
  await openSnake();

  await chooseMenuItem('Add another like this');
  fillFields({ Name: 'Sibling' });
  await finishWizard();

  const { snakes, habitats } = repository.getSnapshot().records;
  const sibling = snakes.find(({ name }) => name === 'Sibling');
  expect(sibling).toMatchObject({
    speciesName: 'Rainbow boa',
    rack: 'B',
    photoUri: null,
  });
  expect(habitats).toContainEqual(
    expect.objectContaining({ snakeId: sibling.id, warmMinC: 26.5 }),
  );
});
