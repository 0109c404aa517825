const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The first page load waits for Metro, which is slow with an empty cache.
const BUILD_TIMEOUT_MS = 10 * 60 * 1000;
const ACTION_TIMEOUT_MS = 60 * 1000;

const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

function findChromium() {
  if (process.env.CHROMIUM_PATH) {
    return process.env.CHROMIUM_PATH;
  }
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

function launchBrowser() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

// A tall phone has a notch and a home indicator; a small one only a status bar.
async function emulateSafeArea(page, viewport) {
  const insets =
    viewport.height >= VIEWPORTS.regular.height
      ? { top: 47, bottom: 34 }
      : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

// The page's clock reads about noon, so its date cannot change during a run.
function getMiddayTimeZone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

/** Creates a phone-like page with empty storage. Closing it deletes the storage. */
async function createPhonePage(
  browser,
  { viewport = VIEWPORTS.regular, ...contextOptions } = {},
) {
  const page = await browser.newPage({
    locale: 'en-GB',
    timezoneId: getMiddayTimeZone(),
    viewport,
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(BUILD_TIMEOUT_MS);
  await emulateSafeArea(page, viewport);
  return page;
}

/** Loads the preview at `url` with the `query` options, and waits for the app. */
async function loadPreview(page, url, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => value);
  await page.goto(`${url}/?${new URLSearchParams(entries)}`);
  const status = page.locator('#status');
  await page
    .locator('#status:not(.failed)')
    .waitFor({ state: 'detached', timeout: BUILD_TIMEOUT_MS });
  if (await status.isVisible()) {
    throw new Error(`The preview did not start: ${await status.textContent()}`);
  }
}

async function openPreview(
  browser,
  {
    url = 'http://127.0.0.1:8090',
    scenario,
    fault,
    build,
    ...pageOptions
  } = {},
) {
  const page = await createPhonePage(browser, pageOptions);
  await loadPreview(page, url, { scenario, fault, build });
  return page;
}

module.exports = {
  VIEWPORTS,
  createPhonePage,
  launchBrowser,
  loadPreview,
  openPreview,
};
