const {
  completeAddSnake,
  deleteBySwipe,
  findControl,
  openSnake,
  pressButton,
  scrollBy,
  selectMenuItem,
  selectRadio,
  swipeRow,
} = require('../steps');

const LONG_NAME = 'Lady Wilhelmina Featherstone 3';

/** Opens the tab `tabName` of a snake that has no records. */
async function openEmptyTab(page, tabName) {
  await pressButton(page, 'Add snake');
  await completeAddSnake(page, 'Ember', 'Corn snake');
  await openSnake(page, 'Ember', tabName);
}

const findFeedingRow = page =>
  findControl(page, 'button', /^Pinky mouse/).first();

module.exports = [
  {
    name: 'detail-habitat',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Monty'),
  },
  {
    name: 'detail-habitat-list',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Monty');
      await scrollBy(page, 600);
    },
  },
  {
    name: 'detail-habitat-fahrenheit',
    scenario: 'fahrenheit',
    prepare: page => openSnake(page, 'Monty'),
  },
  {
    name: 'detail-habitat-empty',
    prepare: page => openEmptyTab(page, 'Habitat'),
  },
  {
    name: 'detail-weight',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Weight');
      await selectRadio(page, '1 year');
    },
  },
  {
    name: 'detail-weight-tooltip',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Weight');
      await findControl(page, 'img', /^Weight chart/).click();
    },
  },
  {
    name: 'detail-weight-empty',
    prepare: page => openEmptyTab(page, 'Weight'),
  },
  {
    name: 'detail-feeding',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Waffles', 'Feeding'),
  },
  {
    name: 'detail-feeding-swiped',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Waffles', 'Feeding');
      await swipeRow(page, findFeedingRow(page));
    },
  },
  {
    name: 'detail-feeding-undo',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Waffles', 'Feeding');
      await deleteBySwipe(page, findFeedingRow(page));
    },
  },
  {
    name: 'detail-feeding-paused',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Dusty', 'Feeding'),
  },
  {
    name: 'detail-feeding-resting',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Juniper', 'Feeding'),
  },
  {
    name: 'detail-feeding-empty',
    prepare: page => openEmptyTab(page, 'Feeding'),
  },
  {
    name: 'detail-shedding',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Domino', 'Shedding'),
  },
  {
    name: 'detail-shedding-problem',
    scenario: 'demo',
    prepare: page => openSnake(page, 'Pepper', 'Shedding'),
  },
  {
    name: 'detail-shedding-empty',
    prepare: page => openEmptyTab(page, 'Shedding'),
  },
  {
    name: 'detail-long-text',
    scenario: 'longText',
    prepare: page => openSnake(page, LONG_NAME),
  },
  {
    name: 'detail-long-text-notes',
    scenario: 'longText',
    async prepare(page) {
      await openSnake(page, LONG_NAME, 'Feeding');
      await scrollBy(page, 500);
    },
  },
  {
    name: 'detail-long-text-wide-name',
    scenario: 'longText',
    prepare: page => openSnake(page, 'W'.repeat(30), 'Weight'),
  },
  {
    name: 'detail-archived',
    scenario: 'demo',
    async prepare(page) {
      await pressButton(page, '1 archived snake');
      await pressButton(page, /^Basil/);
    },
  },
  {
    name: 'detail-menu',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'More options');
    },
  },
  {
    name: 'detail-delete-confirmation',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Delete snake');
    },
  },
  {
    name: 'health-notes',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Health notes');
    },
  },
  {
    name: 'health-notes-empty',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Monty');
      await selectMenuItem(page, 'Health notes');
    },
  },
  {
    name: 'health-notes-long-text',
    scenario: 'longText',
    async prepare(page) {
      await openSnake(page, LONG_NAME);
      await selectMenuItem(page, 'Health notes');
    },
  },
];
