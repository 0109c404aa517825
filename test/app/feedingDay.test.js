import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireAndSettle, press, pressButton } from '../actions';
import {
  buildFeeding,
  buildHistory,
  buildOpenShed,
  buildReading,
  getDateDaysAgo,
  TODAY,
} from '../builders';
import { renderApp } from '../renderApp';
import {
  buildFeedingDaysAgo,
  buildFeedingPause,
} from '../support/recommendations';

const buildNamedHistory = (name, { snake, ...overrides } = {}) =>
  buildHistory({ snake: { id: name, name, ...snake }, ...overrides });
const buildDueHistory = (name, overrides) =>
  buildNamedHistory(name, { feedings: [buildFeedingDaysAgo(7)], ...overrides });
const buildDueHistories = count =>
  Array.from({ length: count }, (_value, index) =>
    buildDueHistory(`BP-${index + 1}`),
  );

const getChoice = (name, label) =>
  within(screen.getByLabelText(name)).getByRole('radio', { name: label });
const choose = (name, label) => fireAndSettle(getChoice(name, label), 'press');
const listRowNames = () =>
  screen
    .getAllByTestId('feeding-row')
    .map(row => within(row).getAllByText(/\w/)[0].props.children);
const listNewFeedings = repository =>
  repository
    .getSnapshot()
    .records.feedings.filter(({ date }) => date === TODAY);

/** Adds a snake that is not due, as one snake gets no Feeding day card. */
async function openFeedingDay(histories) {
  const app = await renderApp({
    histories: [...histories, buildNamedHistory('Zed')],
  });
  await pressButton(/^Feeding day/);
  return app;
}

/** The Overview has no Feeding day card while no snake is due. */
async function openFromReminder(histories) {
  const app = await renderApp({ histories });
  await act(async () => app.deviceServices.notifications.emitPress());
  return app;
}

describe('list', () => {
  test('shows the due and overdue snakes in name order', async () => {
    await openFeedingDay([
      buildDueHistory('BP-10', { feedings: [buildFeedingDaysAgo(20)] }),
      buildDueHistory('BP-2'),
      buildDueHistory('Ada', { feedings: [buildFeedingDaysAgo(6)] }),
    ]);

    expect(listRowNames()).toEqual(['BP-2', 'BP-10']);
  });

  test('fills in the last meal', async () => {
    const meal = buildFeeding({
      date: getDateDaysAgo(9),
      preyStage: 'pinky',
      preyGrams: 7,
    });

    await openFeedingDay([buildDueHistory('Ember', { feedings: [meal] })]);

    expect(
      screen.getByText('Pinky mouse · 7 g · 2 days overdue'),
    ).toBeVisible();
  });

  test('leaves out paused, resting and archived snakes', async () => {
    await openFeedingDay([
      buildDueHistory('Ember'),
      buildDueHistory('Dusty', {
        snake: { feedingPause: buildFeedingPause() },
      }),
      buildDueHistory('Juniper', {
        feedings: [buildFeedingDaysAgo(9, 'regurgitated')],
      }),
      buildDueHistory('Basil', {
        snake: { archive: { reason: 'rehomed', date: TODAY } },
      }),
    ]);

    expect(listRowNames()).toEqual(['Ember']);
    expect(screen.getByText(/2 snakes are left out/)).toBeVisible();
  });

  test('counts the prey to thaw without the skipped snakes', async () => {
    await openFeedingDay(buildDueHistories(3));

    await choose('BP-2', 'Skip');

    expect(screen.getByText('2 hopper mice')).toBeVisible();
  });

  test('names the next feeding day when no snake is due', async () => {
    await openFromReminder([
      buildDueHistory('Ember', { feedings: [buildFeedingDaysAgo(2)] }),
    ]);

    expect(screen.getByText('The next feeding day is 20 Jun.')).toBeVisible();
  });
});

describe('saving', () => {
  test('150 snakes that all ate take 3 taps and one write', async () => {
    const { repository } = await openFeedingDay(buildDueHistories(150));
    const commit = jest.spyOn(repository, 'commit');

    await pressButton('All ate');
    await pressButton('Save 150 feedings');

    expect(listNewFeedings(repository)).toHaveLength(150);
    expect(commit).toHaveBeenCalledTimes(1);
  });

  test('stores the outcome of each snake that ate or refused', async () => {
    const { repository } = await openFeedingDay(buildDueHistories(3));

    await choose('BP-1', 'Refused');
    await choose('BP-2', 'Skip');
    await pressButton('All ate');
    await pressButton('Save 2 feedings');

    expect(listNewFeedings(repository)).toMatchObject([
      { snakeId: 'BP-1', outcome: 'refused', preyStage: 'hopper' },
      { snakeId: 'BP-3', outcome: 'accepted', preyStage: 'hopper' },
    ]);
  });

  test('is disabled until a snake ate or refused', async () => {
    await openFeedingDay(buildDueHistories(1));

    expect(
      screen.getByRole('button', { name: 'Save feedings' }),
    ).toBeDisabled();
  });

  test('a double tap stores one feeding', async () => {
    const { repository } = await openFeedingDay(buildDueHistories(1));
    await pressButton('All ate');
    const button = screen.getByText('Save 1 feeding');

    fireEvent.press(button);
    await fireAndSettle(button, 'press');

    expect(listNewFeedings(repository)).toHaveLength(1);
  });

  test('one undo removes every feeding', async () => {
    const { repository } = await openFeedingDay(buildDueHistories(3));
    await pressButton('All ate');
    await pressButton('Save 3 feedings');

    await pressButton('Undo');

    expect(listNewFeedings(repository)).toEqual([]);
    expect(screen.getByText('3 snakes are due')).toBeVisible();
  });

  test('a failed write stores nothing and keeps the choices', async () => {
    const { repository } = await openFeedingDay(buildDueHistories(2));
    await pressButton('All ate');
    repository.failNextWrite();

    await pressButton('Save 2 feedings');

    expect(screen.getByText(/Couldn.t save, try again/)).toBeOnTheScreen();
    expect(listNewFeedings(repository)).toEqual([]);
    expect(getChoice('BP-2', 'Ate')).toBeChecked();
  });
});

describe('All ate', () => {
  test.each([
    ['In shed', { sheds: [buildOpenShed()] }],
    ['Warm side too low', { readings: [buildReading({ warmC: 28 })] }],
    [
      'Regurgitated: offer half the size',
      { feedings: [buildFeedingDaysAgo(14, 'regurgitated')] },
    ],
  ])('leaves a snake undecided and says "%s"', async (reason, overrides) => {
    await openFeedingDay([
      buildDueHistory('Ember', overrides),
      buildDueHistory('Monty'),
    ]);

    await pressButton('All ate');

    expect(
      within(screen.getAllByTestId('feeding-row')[0]).getByText(reason),
    ).toBeVisible();
    expect(getChoice('Ember', 'Ate')).not.toBeChecked();
    expect(screen.getByText('1 snake is left for you to decide')).toBeVisible();
  });

  test('a long list can be filtered to the undecided snakes, and saves all', async () => {
    await openFeedingDay([
      ...buildDueHistories(20),
      buildDueHistory('Ember', { sheds: [buildOpenShed()] }),
    ]);
    await pressButton('All ate');

    await pressButton('Show only this snake');
    await choose('Ember', 'Refused');

    expect(listRowNames()).toEqual(['Ember']);
    expect(screen.getByText('Save 21 feedings')).toBeVisible();
  });
});

describe('changing a meal', () => {
  async function openMealSheet() {
    const app = await openFeedingDay(buildDueHistories(1));
    await fireAndSettle(
      screen.getByHintText('Change the meal for BP-1'),
      'press',
    );
    return app;
  }
  const enterPreyGrams = text =>
    fireEvent.changeText(screen.getByLabelText(/Prey weight/), text);

  test('stores the changed meal', async () => {
    const { repository } = await openMealSheet();

    await press('radio', 'Rat');
    enterPreyGrams('22,5');
    await pressButton('Done');
    await pressButton('All ate');
    await pressButton('Save 1 feeding');

    expect(listNewFeedings(repository)).toMatchObject([
      { preyType: 'rat', preyGrams: 22.5 },
    ]);
  });

  test('an invalid weight keeps the sheet open with an error', async () => {
    await openMealSheet();

    enterPreyGrams('1,250');
    await pressButton('Done');

    expect(screen.getByText(/thousands/)).toBeOnTheScreen();
  });

  test('closing the sheet after an edit asks first', async () => {
    const { deviceServices } = await openMealSheet();
    deviceServices.dialogs.confirm.mockResolvedValue(false);

    enterPreyGrams('22');
    await pressButton('Close');

    expect(screen.getByDisplayValue('22')).toBeOnTheScreen();
  });
});

describe('adding a snake', () => {
  test('a snake that is not due joins the list', async () => {
    await openFeedingDay([
      buildDueHistory('Ember'),
      buildDueHistory('Ada', { feedings: [buildFeedingDaysAgo(2)] }),
    ]);

    await pressButton('Add snakes that aren’t due');
    await press('checkbox', /Ada/);
    await pressButton('Done');

    expect(listRowNames()).toEqual(['Ada', 'Ember']);
    expect(screen.getByText('Hopper mouse · due 20 Jun')).toBeVisible();
  });

  test('a snake that was never fed gets its first feeding', async () => {
    const { repository } = await openFromReminder([buildNamedHistory('Ember')]);

    await pressButton('Choose snakes to feed');
    await press('checkbox', /Ember/);
    await pressButton('Done');
    await pressButton('All ate');
    await pressButton('Save 1 feeding');

    expect(listNewFeedings(repository)).toMatchObject([
      { snakeId: 'Ember', preyStage: 'pinky' },
    ]);
  });

  test('a paused snake cannot be added', async () => {
    await openFeedingDay([
      buildDueHistory('Ember'),
      buildNamedHistory('Dusty', {
        snake: { feedingPause: buildFeedingPause() },
      }),
    ]);

    await pressButton('Add snakes that aren’t due');

    expect(screen.getByRole('checkbox', { name: /Zed/ })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /Dusty/ })).toBeNull();
  });
});

describe('leaving', () => {
  test('with unsaved choices asks first, and can be cancelled', async () => {
    const { deviceServices } = await openFeedingDay(buildDueHistories(1));
    deviceServices.dialogs.confirm.mockResolvedValue(false);
    await pressButton('All ate');

    await pressButton('Back');

    expect(deviceServices.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Save 1 feeding')).toBeVisible();
  });

  test('after saving does not ask', async () => {
    const { deviceServices } = await openFeedingDay(buildDueHistories(1));
    await pressButton('All ate');

    await pressButton('Save 1 feeding');

    expect(deviceServices.dialogs.confirm).not.toHaveBeenCalled();
    expect(screen.queryByText('All ate')).toBeNull();
  });
});
