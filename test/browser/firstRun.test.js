const assert = require('node:assert/strict');
const { test } = require('node:test');
const {
  chooseFile,
  completeAddSnake,
  createPhotoFile,
  fillFields,
  findControl,
  findSnakeCard,
  logReading,
  openSnake,
  pressButton,
} = require('../../dev/steps');
const { expectButton, expectNoText, expectText } = require('./expectations');
const { setUpPreview } = require('./previewSuite');

const { loadPage, openPage } = setUpPreview();

// The colors of the ring on the green header of Snake detail.
const RED = [255, 122, 112];
const GREEN = [111, 207, 138];

function expectRingColor(page, expectedChannels) {
  return page.waitForFunction(expectedColor => {
    const rings = document.querySelectorAll('circle[stroke-dasharray]');
    return [...rings].some(ring => {
      const { stroke, strokeOpacity } = getComputedStyle(ring);
      return (
        ring.checkVisibility() &&
        stroke === expectedColor &&
        strokeOpacity === '1'
      );
    });
  }, `rgb(${expectedChannels.join(', ')})`);
}

async function addCornSnake(page) {
  await pressButton(page, 'Add snake');
  await completeAddSnake(page, 'Maize', 'Corn snake');
}

test('a keeper adds a snake, sees red and then green, and finds it after a reload', async () => {
  const page = await openPage();
  await expectText(page, 'No snakes yet');
  await addCornSnake(page);
  await openSnake(page, 'Maize');

  await logReading(page, { 'Warm side': '25' });
  await expectText(page, 'Warm side too low');
  await expectRingColor(page, RED);

  await logReading(page, {
    'Warm side': '30',
    'Cool side': '23',
    Humidity: '50',
  });
  await expectNoText(page, 'Warm side too low');
  await expectRingColor(page, GREEN);

  await loadPage(page);
  await expectButton(page, /^Maize, Comfortable/);
  await openSnake(page, 'Maize');
  await expectButton(page, /^Today.*Warm side 25 °C, too low/);
  await expectButton(page, /^Today.*Warm side 30 °C/);
});

test('a photo is still shown after a reload', async () => {
  const page = await openPage();
  const photo = await createPhotoFile(page);
  await pressButton(page, 'Add snake');
  await chooseFile(page, 'Add photo', photo);
  await expectButton(page, 'Remove photo');
  await completeAddSnake(page, 'Maize', 'Corn snake');

  await loadPage(page);

  const image = findSnakeCard(page, 'Maize').locator('img');
  const height = await image.evaluate(async element => {
    await element.decode();
    return element.naturalHeight;
  });
  assert.equal(height, 600);
});

test('a scenario leaves the data of the fresh install untouched', async () => {
  const page = await openPage();
  await addCornSnake(page);

  await loadPage(page, { scenario: 'demo' });
  await expectButton(page, /^Monty, Urgent/);
  await expectNoText(page, 'Maize');
  await loadPage(page);

  await expectButton(page, /^Maize, /);
  await expectNoText(page, 'Monty');
});

test('a failed write shows a toast and keeps the input', async () => {
  const page = await openPage({ scenario: 'single', fault: 'write' });
  await openSnake(page, 'Ember', 'Weight');
  await pressButton(page, 'Log weight');
  await fillFields(page, { Weight: '410' });

  await pressButton(page, 'Save');

  await expectText(page, "Couldn't save, try again");
  assert.equal(
    await findControl(page, 'textbox', 'Weight').inputValue(),
    '410',
  );
});

test('a wide window shows the app at the size of a phone', async () => {
  const page = await openPage({}, { viewport: { width: 1280, height: 900 } });
  const frame = page.getByTitle('Scutewise');

  await expectText(frame.contentFrame(), 'No snakes yet');
  const { width, height } = await frame.boundingBox();
  assert.deepEqual({ width, height }, { width: 390, height: 844 });
});
