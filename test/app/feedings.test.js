import { screen } from '@testing-library/react-native';
import {
  fillFields,
  openSnake,
  pickDate,
  press,
  pressButton,
} from '../actions';
import {
  buildFeeding,
  buildHistory,
  buildWeight,
  getDateDaysAgo,
  TODAY,
} from '../builders';
import { renderApp } from '../renderApp';

async function openFeedingTab(historyOverrides) {
  const app = await renderApp({ histories: [buildHistory(historyOverrides)] });
  await openSnake('Ember', 'Feeding');
  return app;
}

const buildOverdueFeedings = () => [buildFeeding({ date: getDateDaysAgo(9) })];

test('a feeding dated 9 days ago on a 7-day interval turns the ring yellow with "Feeding overdue"', async () => {
  await openFeedingTab();

  await pressButton('Log feeding');
  await pickDate('Date', new Date(2026, 5, 6));
  await pressButton('Save');

  expect(screen.getByTestId('status-ring-warn')).toBeVisible();
  expect(screen.getByText('Feeding overdue')).toBeVisible();
  expect(screen.getByText('2 days overdue')).toBeVisible();
});

test('a snake of 200 g is suggested prey of 20–30 g', async () => {
  await openFeedingTab({ weights: [buildWeight({ grams: 200 })] });

  expect(screen.getByText('20–30 g')).toBeVisible();
  expect(
    screen.getByText('Hopper to adult mouse. Buy by weight.'),
  ).toBeVisible();
});

test('a grown snake is told to use the lower end', async () => {
  await openFeedingTab({ weights: [buildWeight({ grams: 350 })] });

  expect(screen.getByText(/A grown snake needs the lower end/)).toBeVisible();
});

test('without a weight, the tab asks for one', async () => {
  await openFeedingTab();

  expect(screen.getByText('Log a weight for a prey suggestion')).toBeVisible();
});

test('the tab shows the next due date', async () => {
  await openFeedingTab({ feedings: [buildFeeding()] });

  expect(screen.getByText('22 Jun')).toBeVisible();
});

test('the form is pre-filled from the last meal', async () => {
  const meal = {
    preyType: 'rat',
    preyStage: 'fuzzy',
    preyGrams: 18,
    preyCount: 2,
  };
  const { repository } = await openFeedingTab({
    feedings: [
      buildFeeding({ ...meal, date: getDateDaysAgo(7), notes: 'Slow' }),
    ],
  });

  await pressButton('Log feeding');
  await pressButton('Save');

  expect(repository.getSnapshot().records.feedings).toContainEqual(
    expect.objectContaining({ ...meal, date: TODAY, notes: '' }),
  );
});

test('a refusal is listed with its prey and notes', async () => {
  await openFeedingTab();

  await pressButton('Log feeding');
  await press('radio', 'Refused');
  fillFields({ 'Prey weight (optional)': '7', Notes: 'In blue' });
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Pinky mouse/ })).toHaveTextContent(
    /7 gToday · In blue.*Refused/,
  );
});

test('tapping "Feeding overdue" opens Log feeding', async () => {
  await renderApp({
    histories: [buildHistory({ feedings: buildOverdueFeedings() })],
  });
  await openSnake();

  await pressButton(/Feeding overdue/);

  expect(screen.getByRole('heading', { name: 'Log feeding' })).toBeVisible();
});

test('a pause silences the overdue advice', async () => {
  await openFeedingTab({ feedings: buildOverdueFeedings() });

  await pressButton('Pause feeding');
  await press('radio', /Brumation/);
  await pressButton('Pause feeding');

  expect(screen.getByText('Feeding paused')).toBeVisible();
  expect(screen.queryByText('Feeding overdue')).toBeNull();
});

test('a pause needs a reason', async () => {
  await openFeedingTab();
  await pressButton('Pause feeding');

  await pressButton('Pause feeding');

  expect(screen.getByText('Choose a reason.')).toBeVisible();
});

test('brumation is not offered for a tropical species', async () => {
  await openFeedingTab({ snake: { speciesId: 'ball-python' } });

  await pressButton('Pause feeding');

  expect(screen.queryByRole('radio', { name: /Brumation/ })).toBeNull();
});

test('resuming makes the next meal due today, not overdue', async () => {
  const feedingPause = {
    reason: 'vet',
    startDate: getDateDaysAgo(8),
    endDate: null,
  };
  await openFeedingTab({
    snake: { feedingPause },
    feedings: buildOverdueFeedings(),
  });

  await pressButton('Resume feeding');

  expect(screen.getByText('Today')).toBeVisible();
  expect(screen.getByTestId('status-ring-ok')).toBeVisible();
});
