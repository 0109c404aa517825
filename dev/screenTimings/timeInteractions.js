const {
  findText,
  openFeedingDay,
  pressButton,
  selectRadio,
  selectTab,
} = require('../steps');
const { getStartupDuration, timeInteraction } = require('./interactionTimer');

// Lets lists and animations finish, so that they do not delay the next input.
const SETTLE_TIME_MS = 1000;

/** The pattern of the page's text once the Overview has its cards. */
const OVERVIEW_PATTERN = 'Warm side too low';

/** Runs each interaction once on a newly loaded page; returns milliseconds by name. */
async function timeInteractions(page) {
  const durations = { 'Open the Overview': await getStartupDuration(page) };

  async function recordDuration(name, pattern, performInput) {
    await page.waitForTimeout(SETTLE_TIME_MS);
    durations[name] = await timeInteraction(page, performInput, pattern);
  }

  // A digit after a chart's options is its first axis label.
  await recordDuration('Open a snake', 'CoolHumidity\\d', () =>
    pressButton(page, /, Urgent, /),
  );
  await recordDuration('Humidity chart', 'Ideal [\\d–]+%', () =>
    selectRadio(page, 'Humidity'),
  );
  await recordDuration('Weight tab', '1 yearAll\\d', () =>
    selectTab(page, 'Weight'),
  );
  const [period] = (await findText(page, /since/).textContent()).match(
    /since.*/,
  );
  await recordDuration('Weight chart, all', period, () =>
    selectRadio(page, 'All'),
  );
  await recordDuration('Feeding tab', 'Next meal', () =>
    selectTab(page, 'Feeding'),
  );
  await recordDuration('Shedding tab', 'between sheds', () =>
    selectTab(page, 'Shedding'),
  );
  await pressButton(page, 'Back');

  await pressButton(page, 'Search');
  await recordDuration('Search keystroke', 'Feeding day', () =>
    page.getByRole('searchbox').press('b'),
  );
  await pressButton(page, 'Close search');

  await recordDuration('Open Feeding day', 'All ate', () =>
    openFeedingDay(page),
  );
  await recordDuration('All ate', 'Save \\d+ feedings', () =>
    pressButton(page, 'All ate'),
  );
  await recordDuration('Save Feeding day', 'feedings saved', () =>
    pressButton(page, /^Save \d+ feedings/),
  );
  return durations;
}

module.exports = { OVERVIEW_PATTERN, timeInteractions };
