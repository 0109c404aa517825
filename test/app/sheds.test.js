import { screen } from '@testing-library/react-native';
import { openSnake, press, pressButton, runRowAction } from '../actions';
import {
  buildHistory,
  buildOpenShed,
  buildShed,
  getDateDaysAgo,
} from '../builders';
import { renderApp } from '../renderApp';

const OPEN_SHED_MESSAGE = /A shed is already in progress/;

async function openSheddingTab(sheds = []) {
  const app = await renderApp({ histories: [buildHistory({ sheds })] });
  await openSnake('Ember', 'Shedding');
  return app;
}

async function logOpenShed() {
  await pressButton('Log shed');
  await pressButton('Save');
}

const buildPastShed = (daysAgo, quality) =>
  buildShed({
    startDate: getDateDaysAgo(daysAgo),
    endDate: getDateDaysAgo(daysAgo - 8),
    quality,
  });

test('a shed without a completion date shows "Shedding in progress"', async () => {
  await openSheddingTab();

  await logOpenShed();

  expect(screen.getByText('Shedding in progress')).toBeVisible();
  expect(screen.getByText('In progress')).toBeVisible();
});

test('adding a second open shed is rejected', async () => {
  const { repository } = await openSheddingTab([buildOpenShed()]);

  await logOpenShed();

  expect(screen.getByText(OPEN_SHED_MESSAGE)).toBeVisible();
  expect(repository.getSnapshot().records.sheds).toHaveLength(1);
});

test('reopening a finished shed beside an open one is rejected', async () => {
  await openSheddingTab([buildOpenShed(), buildPastShed(60, 'complete')]);

  await pressButton(/^9 days$/);
  await pressButton(/^Clear Completion date/);
  await pressButton('Save');

  expect(screen.getByText(OPEN_SHED_MESSAGE)).toBeVisible();
});

test('undoing a deleted open shed after another was opened is refused', async () => {
  await openSheddingTab([buildOpenShed()]);
  await runRowAction(/^Since/, 'delete');
  await logOpenShed();

  await pressButton('Undo');

  expect(screen.getByText(OPEN_SHED_MESSAGE)).toBeOnTheScreen();
});

test('"Finish shed" completes it today, counting both days', async () => {
  await openSheddingTab([buildOpenShed({ startDate: getDateDaysAgo(6) })]);

  await pressButton('Finish shed');
  await press('radio', 'Complete');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^7 days$/ })).toHaveTextContent(
    /Complete/,
  );
});

test('a finished shed needs a quality', async () => {
  await openSheddingTab([buildOpenShed()]);

  await pressButton('Finish shed');
  await pressButton('Save');

  expect(screen.getByText('Choose how the skin came off.')).toBeVisible();
});

test('"The skin is off now" clears the problem shed advice', async () => {
  await openSheddingTab([buildShed({ quality: 'stuck' })]);
  expect(screen.getByText('Problem shed')).toBeVisible();

  await pressButton('The skin is off now');

  expect(screen.queryByText('Problem shed')).toBeNull();
});

test('the tab shows the usual gap and the share of complete sheds', async () => {
  await openSheddingTab([
    buildPastShed(10, 'complete'),
    buildPastShed(60, 'stuck'),
  ]);

  expect(screen.getByText('50 days')).toBeVisible();
  expect(screen.getByText('1 of 2')).toBeVisible();
});

test('"The skin is off now" can be undone', async () => {
  await openSheddingTab([buildShed({ quality: 'stuck' })]);
  await pressButton('The skin is off now');

  await pressButton('Undo');

  expect(screen.getByText('Problem shed')).toBeVisible();
});
