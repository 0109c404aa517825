const os = require('node:os');
const { createPhonePage, launchBrowser, loadPreview } = require('../browser');
const { startPreviewServer } = require('../server');
const { installInteractionTimer } = require('./interactionTimer');
const { OVERVIEW_PATTERN, timeInteractions } = require('./timeInteractions');

const RUN_COUNT = 7;
const TARGET_RATIO = 2;

async function timeScenario(browser, url, scenario) {
  const page = await createPhonePage(browser);
  const query = { scenario, build: 'production' };
  // The first load writes the scenario; the second starts from stored data.
  await loadPreview(page, url, query);
  await installInteractionTimer(page, OVERVIEW_PATTERN);
  await loadPreview(page, url, query);
  const durations = await timeInteractions(page);
  await page.close();
  return durations;
}

function getMedian(runs, name) {
  const durations = runs.map(run => run[name]).sort((a, b) => a - b);
  return durations[Math.floor(durations.length / 2)];
}

function summarizeRuns(smallRuns, largeRuns) {
  const rows = Object.keys(smallRuns[0]).map(name => {
    const small = getMedian(smallRuns, name);
    const large = getMedian(largeRuns, name);
    const row = {
      'small, ms': Math.round(small),
      'large, ms': Math.round(large),
      ratio: Number((large / small).toFixed(2)),
      [`under ${TARGET_RATIO}×`]: large / small < TARGET_RATIO,
    };
    return [name, row];
  });
  return Object.fromEntries(rows);
}

async function printScreenTimings() {
  const browser = await launchBrowser();
  const server = await startPreviewServer();
  try {
    const smallRuns = [];
    const largeRuns = [];
    // The sizes alternate, so a change in the machine's load affects both.
    for (let runNumber = 1; runNumber <= RUN_COUNT; runNumber += 1) {
      console.log(`Run ${runNumber} of ${RUN_COUNT}`);
      smallRuns.push(await timeScenario(browser, server.url, 'small'));
      largeRuns.push(await timeScenario(browser, server.url, 'large'));
    }
    console.log(`
Medians of ${RUN_COUNT} runs in Chromium ${browser.version()} on ${os.availableParallelism()} × ${
      os.cpus()[0].model
    }
small: 10 snakes, 13,000 records; large: 150 snakes, 130,000 records`);
    console.table(summarizeRuns(smallRuns, largeRuns));
  } finally {
    await browser.close();
    await server.stop();
  }
}

printScreenTimings();
