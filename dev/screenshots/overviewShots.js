const {
  findText,
  pressButton,
  scrollBy,
  searchSnakes,
  toggleCheckbox,
} = require('../steps');

module.exports = [
  { name: 'loading', fault: 'loading' },
  {
    name: 'overview-empty',
    prepare: page => findText(page, 'No snakes yet').waitFor(),
  },
  {
    name: 'overview',
    scenario: 'demo',
    prepare: page => findText(page, 'Monty').waitFor(),
  },
  {
    name: 'overview-activity',
    scenario: 'demo',
    async prepare(page) {
      await findText(page, 'Monty').waitFor();
      await scrollBy(page, 2000);
    },
  },
  {
    name: 'overview-single',
    scenario: 'single',
    prepare: page => findText(page, 'Ember').waitFor(),
  },
  {
    name: 'overview-large',
    scenario: 'large',
    prepare: page => findText(page, 'BP-').waitFor(),
  },
  {
    name: 'overview-long-text',
    scenario: 'longText',
    prepare: page => findText(page, 'Wilhelmina').waitFor(),
  },
  {
    name: 'overview-search',
    scenario: 'large',
    prepare: page => searchSnakes(page, 'pastel'),
  },
  {
    name: 'overview-no-matches',
    scenario: 'demo',
    prepare: page => searchSnakes(page, 'anaconda'),
  },
  {
    name: 'overview-filter',
    scenario: 'demo',
    prepare: page => toggleCheckbox(page, /Check/),
  },
  {
    name: 'overview-damaged',
    scenario: 'damaged',
    prepare: page => findText(page, 'Some records can’t be read').waitFor(),
  },
  {
    name: 'overview-damaged-confirmation',
    scenario: 'damaged',
    prepare: page => pressButton(page, 'Continue without the damaged records'),
  },
  {
    name: 'recent-activity',
    scenario: 'fahrenheit',
    prepare: page => pressButton(page, 'Recent activity'),
  },
  {
    name: 'archived-snakes',
    scenario: 'demo',
    prepare: page => pressButton(page, '1 archived snake'),
  },
  {
    name: 'newer-version',
    scenario: 'newerVersion',
    prepare: page => findText(page, 'Update Scutewise').waitFor(),
  },
  {
    name: 'recovery',
    scenario: 'demo',
    fault: 'render',
    async prepare(page) {
      await pressButton(page, 'Group reading');
      await pressButton(page, /^Date: /);
      await findText(page, 'Something went wrong').waitFor();
    },
  },
];
