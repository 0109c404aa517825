const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  answerConfirmation,
  fillFields,
  findControl,
  findSheet,
  openFeedingDay,
  openSnake,
  pressButton,
  searchSnakes,
  selectRadio,
  selectTab,
  toggleCheckbox,
} = require('../../dev/steps');
const { expectButton, expectNoButton, expectText } = require('./expectations');
const { setUpPreview } = require('./previewSuite');

const { openOfflinePage } = setUpPreview();

test('search narrows 150 snakes to one', async () => {
  const page = await openOfflinePage('large');

  await searchSnakes(page, 'HG-27');

  await expectButton(page, /^HG-27, /);
  await expectNoButton(page, /^BP-/);
});

test('a status count filters the cards', async () => {
  const page = await openOfflinePage('demo');

  await toggleCheckbox(page, '1 Urgent');

  await expectNoButton(page, /^Ember, /);
  await expectButton(page, /^Monty, /);
});

test('Feeding day for 150 snakes takes three taps', async () => {
  const page = await openOfflinePage('large');

  await openFeedingDay(page);
  await pressButton(page, 'All ate');
  await pressButton(page, /^Save \d+ feedings/);

  await expectButton(page, /No snake is due today/);
});

test('a meal is changed on Feeding day', async () => {
  const page = await openOfflinePage('demo');
  await openFeedingDay(page);

  await pressButton(page, /Pinky mouse/);
  await fillFields(findSheet(page), { 'How many': '2' });
  await pressButton(findSheet(page), 'Done');

  await expectButton(page, /2 pinky mice/);
});

test('one reading is saved for a whole rack', async () => {
  const page = await openOfflinePage('large');
  await pressButton(page, 'Group reading');

  await pressButton(page, /^Snakes: /);
  await toggleCheckbox(page, 'Rack 1');
  await pressButton(findSheet(page), /^Done/);
  await fillFields(page, { 'Warm side': '30,5' });
  await pressButton(page, 'Save');

  await expectText(page, 'Reading saved for 15 snakes');
});

test('weighing day moves on to the next snake', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember', 'Weight');
  await pressButton(page, 'Log weight');
  await fillFields(page, { Weight: '410' });

  await pressButton(page, 'Save and next snake');

  await expectText(page, 'Juniper');
});

test('an entry of Recent activity opens its form', async () => {
  const page = await openOfflinePage('demo');
  await pressButton(page, 'Recent activity');

  await pressButton(page, /Weighed 404 g/);

  await findControl(page, 'heading', 'Edit weight').waitFor();
});

test('an archived snake can be viewed', async () => {
  const page = await openOfflinePage('demo');

  await pressButton(page, '1 archived snake');
  await pressButton(page, /^Basil/);

  await expectButton(page, 'Bring back');
});

test('guides follow the temperature unit', async () => {
  const page = await openOfflinePage('demo');
  await selectTab(page, 'Settings');
  await selectRadio(page, '°F');

  await selectTab(page, 'Guides');
  await pressButton(page, /^Ball python/);

  await expectText(page, 'Python regius');
  await expectText(page, '86–91.4');
});

test('turning reminders on schedules them', async () => {
  const page = await openOfflinePage('demo');
  await selectTab(page, 'Settings');

  await page.getByRole('switch').click();
  await pressButton(findSheet(page), 'Done');

  const reminder = await page.waitForFunction(
    () => window.previewNotifications.scheduled[0],
  );
  assert.match((await reminder.jsonValue()).body, /Waffles/);
});

test('tapping a reminder opens Feeding day', async () => {
  const page = await openOfflinePage('demo');
  await expectText(page, 'Monty');

  await page.evaluate(() => window.previewNotifications.emitPress());

  await expectButton(page, 'All ate');
});

test('deleting all data leaves the empty Overview', async () => {
  const page = await openOfflinePage('demo');
  await selectTab(page, 'Settings');

  await pressButton(page, 'Delete all data');
  await answerConfirmation(page, 'Delete everything');
  await selectTab(page, 'Overview');

  await expectText(page, 'No snakes yet');
});
