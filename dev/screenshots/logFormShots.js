const {
  fillFields,
  openSnake,
  pressButton,
  scrollBy,
  selectMenuItem,
  toggleCheckbox,
} = require('../steps');

module.exports = [
  {
    name: 'log-reading',
    scenario: 'single',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'Log reading');
    },
  },
  {
    name: 'log-reading-fahrenheit',
    scenario: 'fahrenheit',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'Log reading');
    },
  },
  {
    name: 'log-reading-errors',
    scenario: 'single',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'Log reading');
      await fillFields(page, { 'Warm side': '85', Humidity: '12abc' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'log-reading-unusual',
    scenario: 'single',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'Log reading');
      await fillFields(page, { 'Warm side': '8' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'log-reading-time-picker',
    scenario: 'single',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await pressButton(page, 'Log reading');
      await pressButton(page, /^Time: /);
    },
  },
  {
    name: 'log-reading-group',
    scenario: 'large',
    async prepare(page) {
      await pressButton(page, 'Group reading');
      await pressButton(page, /^Snakes: /);
      await toggleCheckbox(page, 'Rack 1');
    },
  },
  {
    name: 'log-weight',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Weight');
      await pressButton(page, 'Log weight');
    },
  },
  {
    name: 'log-weight-error',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Weight');
      await pressButton(page, 'Log weight');
      await fillFields(page, { Weight: '1,250' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'log-feeding',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Waffles', 'Feeding');
      await pressButton(page, 'Log feeding');
    },
  },
  {
    name: 'log-feeding-edit-long-text',
    scenario: 'longText',
    async prepare(page) {
      await openSnake(page, 'Lady Wilhelmina Featherstone 3', 'Feeding');
      await pressButton(page, /Left it overnight/);
      await scrollBy(page, 2000);
    },
  },
  {
    name: 'log-shed',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember', 'Shedding');
      await pressButton(page, 'Log shed');
    },
  },
  {
    name: 'log-shed-finish',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Domino', 'Shedding');
      await pressButton(page, 'Finish shed');
    },
  },
  {
    name: 'log-shed-second-open',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Domino', 'Shedding');
      await pressButton(page, 'Log shed');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'log-health-note',
    scenario: 'demo',
    async prepare(page) {
      await openSnake(page, 'Ember');
      await selectMenuItem(page, 'Health notes');
      await pressButton(page, 'Add note');
    },
  },
];
