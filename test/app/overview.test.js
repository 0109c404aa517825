import { screen, within } from '@testing-library/react-native';
import { fillFields, press, pressButton, runRowAction } from '../actions';
import {
  buildFeeding,
  buildHistory,
  buildReading,
  buildWeight,
  getDateDaysAgo,
} from '../builders';
import { advanceTime, renderApp } from '../renderApp';
import { changeAppState } from '../support/changeAppState';

const buildNamedHistory = (name, { warmC = 30, ...snake } = {}) =>
  buildHistory({
    snake: { id: name, name, ...snake },
    readings: [buildReading({ warmC })],
  });

const COLLECTION = [
  buildNamedHistory('Amber', { morph: 'Snow' }),
  buildNamedHistory('Müsli', { warmC: 28, rack: 'Top shelf' }),
  buildNamedHistory('Zed', { warmC: 25, speciesId: 'ball-python' }),
];

const buildDueTodayHistory = () =>
  buildHistory({ feedings: [buildFeeding({ date: getDateDaysAgo(7) })] });

const listCardNames = () =>
  screen
    .queryAllByTestId('snake-card')
    .map(card => card.props.accessibilityLabel.split(',')[0]);

async function searchFor(query) {
  await pressButton('Search');
  fillFields({ 'Search snakes': query });
  await advanceTime(0);
}

test('cards are ordered red, yellow, green', async () => {
  await renderApp({ histories: COLLECTION });

  expect(listCardNames()).toEqual(['Zed', 'Müsli', 'Amber']);
});

test('cards of one status are ordered by name, with numbers in numeric order', async () => {
  await renderApp({
    histories: ['BP-10', 'bp-2', 'Atlas'].map(name => buildNamedHistory(name)),
  });

  expect(listCardNames()).toEqual(['Atlas', 'bp-2', 'BP-10']);
});

test('a card without advice shows the next feeding', async () => {
  await renderApp({
    histories: [buildHistory({ feedings: [buildFeeding()] })],
  });

  expect(screen.getByText('Next feeding 22 Jun')).toBeVisible();
});

test.each([
  ['musli', 'Müsli'],
  ['ball', 'Zed'],
  ['snow', 'Amber'],
  ['shelf top', 'Müsli'],
])('searching for "%s" finds %s', async (query, expectedName) => {
  await renderApp({ histories: COLLECTION });

  await searchFor(query);

  expect(listCardNames()).toEqual([expectedName]);
});

test('searching for a rack does not find a snake that has its number', async () => {
  await renderApp({
    histories: [
      ...COLLECTION,
      buildNamedHistory('BP-1', { rack: 'Rack 4' }),
      buildNamedHistory('BP-2', { rack: 'Rack 1' }),
    ],
  });

  await searchFor('rack 1');

  expect(listCardNames()).toEqual(['BP-2']);
});

test('a search without matches offers all snakes again', async () => {
  await renderApp({ histories: COLLECTION });
  await searchFor('cobra');

  await pressButton('Show all snakes');

  expect(listCardNames()).toHaveLength(3);
});

test('a status count filters the cards', async () => {
  await renderApp({ histories: COLLECTION });

  await press('checkbox', '1 Check');

  expect(listCardNames()).toEqual(['Müsli']);
});

test('an owner of one snake sees no collection tools', async () => {
  await renderApp({ histories: [buildDueTodayHistory()] });

  expect(
    screen.queryByRole('button', { name: /Search|Feeding day|Group reading/ }),
  ).toBeNull();
});

test('Recent activity lists the last 10 entries', async () => {
  const weights = Array.from({ length: 12 }, (_, index) =>
    buildWeight({ date: getDateDaysAgo(index), grams: 300 - index }),
  );
  await renderApp({ histories: [buildHistory({ readings: [], weights })] });

  const rows = within(screen.getByTestId('recent-activity')).getAllByRole(
    'button',
  );

  expect(rows).toHaveLength(10);
  expect(rows[9]).toHaveTextContent(/Weighed 291 g/);
});

test('with many snakes, Recent activity is one tap away', async () => {
  await renderApp({
    histories: [...'abcdef'].map(name => buildNamedHistory(name)),
  });

  await pressButton('Recent activity');

  expect(screen.getAllByText('Warm 30 °C · Cool 23 °C · 50%')).toHaveLength(6);
});

test('status is recomputed at local midnight', async () => {
  await renderApp({
    histories: [buildDueTodayHistory()],
    now: new Date(2026, 5, 15, 23, 59, 58),
  });
  expect(screen.getByText('Feeding due today')).toBeVisible();

  await advanceTime(2000);

  expect(screen.getByText('Feeding overdue')).toBeVisible();
});

test('status is recomputed on return to the foreground', async () => {
  await renderApp({ histories: [buildDueTodayHistory()] });

  jest.setSystemTime(new Date(2026, 5, 17, 9));
  await changeAppState('active');

  expect(screen.getByText('Feeding overdue')).toBeVisible();
});

test('a write re-renders only the card of its snake', async () => {
  const histories = [
    buildNamedHistory('Amber', { photoUri: 'amber.jpg' }),
    buildNamedHistory('Zed', { photoUri: 'zed.jpg', warmC: 31 }),
  ];
  const { photoStore } = (await renderApp({ histories })).deviceServices;
  // Each render of a card asks for the URI of its photo.
  photoStore.getPhotoUri.mockClear();

  await runRowAction(/^Warm 31/, 'delete');

  expect(photoStore.getPhotoUri.mock.calls).toEqual([['zed.jpg']]);
});
