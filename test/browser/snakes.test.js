const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  answerConfirmation,
  downloadFile,
  fillFields,
  findControl,
  openSnake,
  pressButton,
  saveForm,
  selectMenuItem,
  selectRadio,
} = require('../../dev/steps');
const { expectButton, expectNoText, expectText } = require('./expectations');
const { setUpPreview } = require('./previewSuite');

const { openOfflinePage } = setUpPreview();

test('a snake is renamed', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember');

  await selectMenuItem(page, 'Edit snake');
  await fillFields(page, { Name: 'Cinder' });
  await saveForm(page);

  await findControl(page, 'heading', 'Cinder').waitFor();
});

test('an edited habitat changes the advice', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Monty');

  await selectMenuItem(page, 'Edit habitat');
  await fillFields(page, { 'Warm side minimum': '26' });
  await saveForm(page);

  await expectText(page, 'Comfortable');
});

test('leaving a form with unsaved input asks first', async () => {
  const page = await openOfflinePage('demo');
  await pressButton(page, 'Add snake');
  await fillFields(page, { Name: 'Maize' });

  await pressButton(page, 'Back');
  await answerConfirmation(page, 'Keep editing');

  assert.equal(
    await findControl(page, 'textbox', 'Name').inputValue(),
    'Maize',
  );
});

test('another snake is added like an existing one', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Waffles');

  await selectMenuItem(page, 'Add another like this');
  await fillFields(page, { Name: 'Syrup' });
  await pressButton(page, 'Next');
  await expectText(page, 'Copied from Waffles');
  await pressButton(page, 'Next');
  await saveForm(page);

  await expectButton(page, /^Syrup, .*Western hognose/);
});

test('feeding is paused and resumed', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember', 'Feeding');

  await pressButton(page, 'Pause feeding');
  await selectRadio(page, /^Seasonal fast/);
  await pressButton(page, 'Pause feeding');
  await expectText(page, 'Feeding paused');
  await pressButton(page, 'Resume feeding');

  await expectNoText(page, 'Feeding paused');
});

test('a snake is archived and brought back', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember');

  await selectMenuItem(page, 'Archive snake');
  await selectRadio(page, /^Rehomed/);
  await pressButton(page, 'Archive snake');
  await pressButton(page, 'Bring back');

  await expectButton(page, 'Log reading');
});

test('a deleted snake leaves the Overview', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Monty');

  await selectMenuItem(page, 'Delete snake');
  await answerConfirmation(page, 'Delete');

  await expectText(page, '3 of 6 snakes need attention');
  await expectNoText(page, 'Monty');
});

test('a shared history holds only that snake', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember');
  await pressButton(page, 'More options');

  const file = await downloadFile(page, 'Share history');

  const text = file.buffer.toString();
  assert.match(text, /Ember/);
  assert.doesNotMatch(text, /Monty/);
});

test('a snake links to its guide', async () => {
  const page = await openOfflinePage('demo');
  await openSnake(page, 'Ember');

  await selectMenuItem(page, 'Species guide');

  await expectText(page, 'Pantherophis guttatus');
});
