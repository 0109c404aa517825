const { test } = require('node:test');
const {
  deleteBySwipe,
  fillFields,
  findControl,
  openSnake,
  pickDate,
  pressButton,
  saveForm,
  selectMenuItem,
  selectRadio,
} = require('../../dev/steps');
const { expectButton, expectNoText, expectText } = require('./expectations');
const { setUpPreview } = require('./previewSuite');

const { openOfflinePage } = setUpPreview();

// Sweden writes dates as YYYY-MM-DD.
const getToday = page =>
  page.evaluate(() => new Date().toLocaleDateString('sv'));

test('the habitat tab charts each parameter', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Monty');

  await selectRadio(page, 'Humidity');

  await findControl(page, 'img', /^Humidity chart.*latest 58%/).waitFor();
});

test('a reading is logged at a picked date and time', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Monty');
  await pressButton(page, 'Log reading');
  await fillFields(page, { Humidity: '61' });

  await pickDate(page, 'Date', await getToday(page));
  await pickDate(page, 'Time', '06:45');
  await saveForm(page);

  await expectButton(page, /^Today, 06:45.*Humidity 61%/);
});

test('a logged weight reaches the chart', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember', 'Weight');
  await pressButton(page, 'Log weight');
  await fillFields(page, { Weight: '418' });
  await saveForm(page);

  await selectRadio(page, '1 year');

  await findControl(page, 'img', /^Weight chart.* to 418 g/).waitFor();
});

test('a record is edited by tapping it', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember', 'Weight');

  await pressButton(page, /^404 g/);
  await fillFields(page, { Weight: '406' });
  await saveForm(page);

  await expectButton(page, /^406 g Yesterday/);
});

test('overdue advice leads to the feeding that clears it', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Waffles');

  await pressButton(page, /^Feeding overdue/);
  await saveForm(page);

  await expectButton(page, /^Pinky mouse.*Today/);
  await expectNoText(page, 'Feeding overdue');
});

test('a feeding deleted by swiping comes back with Undo', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Juniper', 'Feeding');
  const row = findControl(page, 'button', /Found the next morning/);

  await deleteBySwipe(page, row);
  await pressButton(page, 'Undo');

  await expectNoText(page, 'Feeding deleted');
  await expectButton(page, /Found the next morning/);
});

test('a logged shed stays in progress until it is finished', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember', 'Shedding');
  await pressButton(page, 'Log shed');
  await saveForm(page);
  await expectText(page, 'Shedding in progress');

  await pressButton(page, 'Finish shed');
  await selectRadio(page, 'Complete');
  await saveForm(page);

  await expectNoText(page, 'Shedding in progress');
});

test('a problem shed is resolved', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Pepper', 'Shedding');

  await pressButton(page, 'The skin is off now');

  await expectText(page, 'Skin off by');
});

test('a health note is added', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Monty');
  await selectMenuItem(page, 'Health notes');

  await pressButton(page, 'Add note');
  await fillFields(page, { Notes: 'Scale rot check' });
  await saveForm(page);

  await expectButton(page, /Scale rot check/);
});
