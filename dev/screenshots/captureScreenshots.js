const path = require('node:path');
const { VIEWPORTS, launchBrowser, openPreview } = require('../browser');
const { startPreviewServer } = require('../server');
const { SHOTS } = require('./shots');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
// Layout passes and sheet transitions have no event to wait for.
const SETTLE_TIME_MS = 400;

async function captureShot(browser, url, shot, viewport) {
  const page = await openPreview(browser, {
    url,
    scenario: shot.scenario,
    fault: shot.fault,
    build: 'production',
    viewport,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  try {
    await shot.prepare?.(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      const fileName = `${shot.name}-${viewport.width}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  } finally {
    await page.close();
  }
}

async function captureShots(browser, url, shots) {
  // A build error ends the run here, and is not reported once for each shot.
  const page = await openPreview(browser, { url, build: 'production' });
  await page.close();

  for (const shot of shots) {
    const results = await Promise.allSettled(
      Object.values(VIEWPORTS).map(viewport =>
        captureShot(browser, url, shot, viewport),
      ),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) {
      console.error(`${shot.name} failed: ${failure.reason.message}`);
      process.exitCode = 1;
    } else {
      console.log(shot.name);
    }
  }
}

async function captureScreenshots(nameFilters) {
  const shots = SHOTS.filter(
    ({ name }) =>
      nameFilters.length === 0 ||
      nameFilters.some(filter => name.includes(filter)),
  );
  if (shots.length === 0) {
    throw new Error(`No screenshot name contains ${nameFilters.join(' or ')}`);
  }
  const browser = await launchBrowser();
  const server = await startPreviewServer();
  try {
    await captureShots(browser, server.url, shots);
    console.log(`\nThe screenshots are in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScreenshots(process.argv.slice(2));
