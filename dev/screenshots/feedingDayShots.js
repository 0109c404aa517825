const { findText, openFeedingDay, pressButton } = require('../steps');

module.exports = [
  { name: 'feeding-day', scenario: 'demo', prepare: openFeedingDay },
  {
    name: 'feeding-day-all-ate',
    scenario: 'demo',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, 'All ate');
    },
  },
  {
    name: 'feeding-day-meal',
    scenario: 'demo',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, /^Ember/);
    },
  },
  {
    name: 'feeding-day-add',
    scenario: 'demo',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, 'Add snakes that aren’t due');
    },
  },
  {
    name: 'feeding-day-saved',
    scenario: 'demo',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, 'All ate');
      await pressButton(page, /^Save/);
      await findText(page, 'feedings saved').waitFor();
    },
  },
  {
    name: 'feeding-day-nothing-due',
    scenario: 'demo',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, 'All ate');
      await pressButton(page, /^Save/);
      await pressButton(page, /No snake is due today/);
    },
  },
  {
    name: 'feeding-day-large',
    scenario: 'large',
    async prepare(page) {
      await openFeedingDay(page);
      await pressButton(page, 'All ate');
    },
  },
  {
    name: 'feeding-day-long-text',
    scenario: 'longText',
    prepare: openFeedingDay,
  },
];
