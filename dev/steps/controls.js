const fs = require('node:fs');

// A string `name` matches a whole accessible name, a RegExp any part of it.

const findControl = (scope, role, name) =>
  scope.getByRole(role, { name, exact: true });

const findText = (scope, text) =>
  scope.getByText(text).filter({ visible: true }).first();

const pressButton = (scope, name) =>
  findControl(scope, 'button', name).first().click();

const selectTab = (scope, name) => findControl(scope, 'tab', name).click();

const selectRadio = (scope, name) => findControl(scope, 'radio', name).click();

const toggleCheckbox = (scope, name) =>
  findControl(scope, 'checkbox', name).click();

/** Fills the text fields that the keys of `textsByName` name. */
async function fillFields(scope, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) {
    await findControl(scope, 'textbox', name).fill(text);
  }
}

const findSheet = page => page.getByRole('dialog');

const answerConfirmation = (page, label) =>
  pressButton(page.getByRole('alertdialog'), label);

/** Opens the date or time picker of the field `label` and enters `value`. */
async function pickDate(page, label, value) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await findControl(findSheet(page), 'textbox', label).fill(value);
  await pressButton(findSheet(page), 'Done');
}

/** Returns a file for chooseFile. `content` is a string or bytes. */
const createFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Presses `buttonName` and answers the file chooser with `file` or a path. */
async function chooseFile(page, buttonName, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(file);
}

/** Presses `buttonName` and returns the file that it downloads. */
async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  const content = fs.readFileSync(await download.path());
  return createFile(download.suggestedFilename(), content);
}

/** Scrolls the content under the middle of the window by `distance` pixels. */
async function scrollBy(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

const SWIPE_DISTANCE = 170;

/** Drags the `row` locator to the left, which reveals its actions. */
async function swipeRow(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const start = { x: x + width - 24, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - SWIPE_DISTANCE, start.y, { steps: 12 });
  await page.mouse.up();
}

module.exports = {
  answerConfirmation,
  chooseFile,
  createFile,
  downloadFile,
  fillFields,
  findControl,
  findSheet,
  findText,
  pickDate,
  pressButton,
  scrollBy,
  selectRadio,
  selectTab,
  swipeRow,
  toggleCheckbox,
};
