const {
  chooseFile,
  createFile,
  downloadFile,
  fillFields,
  findControl,
  findSheet,
  pressButton,
  selectRadio,
  selectTab,
  swipeRow,
} = require('./controls');

const findSnakeCard = (page, name) =>
  findControl(page, 'button', new RegExp(`^${name}, `));

/** Opens a snake from the Overview, and then its tab `tabName` if given. */
async function openSnake(page, name, tabName) {
  await findSnakeCard(page, name).click();
  await findControl(page, 'button', 'More options').waitFor();
  if (tabName) {
    await selectTab(page, tabName);
  }
}

async function selectMenuItem(page, itemName) {
  await pressButton(page, 'More options');
  await pressButton(findSheet(page), itemName);
}

async function searchSnakes(page, query) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(query);
}

/** Completes step 1 of Add snake, which must be open. */
async function fillSnakeStep(page, name, species) {
  await fillFields(page, { Name: name });
  await selectRadio(page, species);
  await pressButton(page, 'Next');
  await findControl(page, 'textbox', 'Warm side minimum').waitFor();
}

/** Completes Add snake, which must be open, with the guide's habitat. */
async function completeAddSnake(page, name, species) {
  await fillSnakeStep(page, name, species);
  await pressButton(page, 'Next');
  await pressButton(page, 'Save');
  await findSnakeCard(page, name).waitFor();
}

/** Presses Save and waits for the form to close. */
async function saveForm(page) {
  await pressButton(page, 'Save');
  await findControl(page, 'button', 'Save').waitFor({ state: 'hidden' });
}

async function logReading(page, textsByName) {
  await pressButton(page, 'Log reading');
  await fillFields(page, textsByName);
  await saveForm(page);
}

/** Presses the Delete action of the `row` locator, after swiping it. */
async function deleteBySwipe(page, row) {
  await swipeRow(page, row);
  // The actions are hidden from screen readers, so they have no role.
  await row
    .locator('xpath=ancestor::*[.//*[text()="Delete"]][1]')
    .getByText('Delete')
    .click();
}

const openFeedingDay = page => pressButton(page, /^Feeding day/);

/** Backs up from Settings and returns the file. */
async function saveBackup(page) {
  await selectTab(page, 'Settings');
  return downloadFile(page, /^Back up/);
}

/** Opens Restore from the current tab and chooses `file`. */
async function chooseBackupFile(page, file) {
  await pressButton(page, 'Restore a backup');
  await chooseFile(page, 'Choose backup file', file);
}

async function openImport(page) {
  await selectTab(page, 'Settings');
  await pressButton(page, /^Import CSV/);
}

async function chooseImportFile(page, file) {
  await openImport(page);
  await chooseFile(page, 'Choose file', file);
}

/** Returns a PNG file for the photo picker: a picture of the page itself. */
const createPhotoFile = async page =>
  createFile('photo.png', await page.screenshot());

module.exports = {
  chooseBackupFile,
  chooseImportFile,
  completeAddSnake,
  createPhotoFile,
  deleteBySwipe,
  fillSnakeStep,
  findSnakeCard,
  logReading,
  openFeedingDay,
  openImport,
  openSnake,
  saveBackup,
  saveForm,
  searchSnakes,
  selectMenuItem,
};
