const {
  chooseFile,
  createPhotoFile,
  fillFields,
  fillSnakeStep,
  findControl,
  findText,
  openSnake,
  pressButton,
  scrollBy,
  selectMenuItem,
  selectRadio,
} = require('../steps');

async function openHabitatStep(page, species = 'Corn snake') {
  await pressButton(page, 'Add snake');
  await fillSnakeStep(page, 'Ember', species);
}

module.exports = [
  { name: 'add-snake-1', prepare: page => pressButton(page, 'Add snake') },
  {
    name: 'add-snake-1-end',
    async prepare(page) {
      await pressButton(page, 'Add snake');
      await selectRadio(page, 'Other');
      await scrollBy(page, 2000);
    },
  },
  {
    name: 'add-snake-1-errors',
    async prepare(page) {
      await pressButton(page, 'Add snake');
      await pressButton(page, 'Next');
    },
  },
  {
    name: 'add-snake-1-photo',
    async prepare(page) {
      const photo = await createPhotoFile(page);
      await pressButton(page, 'Add snake');
      await chooseFile(page, 'Add photo', photo);
      await findControl(page, 'button', 'Remove photo').waitFor();
    },
  },
  {
    name: 'add-snake-1-photo-denied',
    fault: 'permissions',
    async prepare(page) {
      await pressButton(page, 'Add snake');
      await pressButton(page, 'Add photo');
    },
  },
  {
    name: 'add-snake-1-date-picker',
    async prepare(page) {
      await pressButton(page, 'Add snake');
      await pressButton(page, /^Hatch date/);
    },
  },
  {
    name: 'add-snake-1-discard',
    async prepare(page) {
      await pressButton(page, 'Add snake');
      await fillFields(page, { Name: 'Ember' });
      await pressButton(page, 'Back');
    },
  },
  { name: 'add-snake-2', prepare: openHabitatStep },
  {
    name: 'add-snake-2-end',
    async prepare(page) {
      await openHabitatStep(page);
      await scrollBy(page, 2000);
    },
  },
  {
    name: 'add-snake-2-error',
    async prepare(page) {
      await openHabitatStep(page);
      await fillFields(page, { 'Warm side minimum': '34' });
      await pressButton(page, 'Next');
    },
  },
  {
    name: 'add-snake-2-other',
    async prepare(page) {
      await openHabitatStep(page, 'Other');
      await pressButton(page, 'Next');
    },
  },
  {
    name: 'add-snake-3',
    async prepare(page) {
      await openHabitatStep(page);
      await pressButton(page, 'Next');
    },
  },
  {
    name: 'add-snake-3-save-failed',
    fault: 'write',
    async prepare(page) {
      await openHabitatStep(page);
      await pressButton(page, 'Next');
      await pressButton(page, 'Save');
      await findText(page, 'try again').waitFor();
    },
  },
  {
    name: 'edit-snake',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Edit snake');
    },
  },
  {
    name: 'edit-habitat-fahrenheit',
    scenario: 'fahrenheit',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Edit habitat');
    },
  },
  {
    name: 'pause-feeding',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Feeding');
      await pressButton(page, 'Pause feeding');
    },
  },
  {
    name: 'archive-snake',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Archive snake');
    },
  },
];
