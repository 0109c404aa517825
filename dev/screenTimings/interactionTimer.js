// Times are taken inside the page, so they exclude Playwright's own delays.

function defineInteractionTimer() {
  const hasText = pattern =>
    new RegExp(pattern).test(document.body.textContent);

  /** Resolves to the time after the first frame in which hasText is `isExpected`. */
  function waitForPaint(pattern, isExpected) {
    return new Promise(resolve => {
      function checkFrame() {
        if (hasText(pattern) === isExpected) {
          setTimeout(() => resolve(performance.now()));
        } else {
          requestAnimationFrame(checkFrame);
        }
      }
      requestAnimationFrame(checkFrame);
    });
  }

  function waitForInput() {
    return new Promise(resolve => {
      const options = { capture: true, once: true };
      const resolveNow = () => resolve(performance.now());
      window.addEventListener('click', resolveNow, options);
      window.addEventListener('keydown', resolveNow, options);
    });
  }

  window.interactionTimer = { hasText, waitForInput, waitForPaint };
}

/** Adds the timer to `page`. Start-up ends when text matches `startupPattern`. */
async function installInteractionTimer(page, startupPattern) {
  await page.addInitScript(defineInteractionTimer);
  await page.addInitScript(pattern => {
    // The two scripts run in no defined order, so this waits for the document.
    document.addEventListener('DOMContentLoaded', () => {
      window.startupEnd = window.interactionTimer.waitForPaint(pattern, true);
    });
  }, startupPattern);
}

/** Returns the milliseconds from mounting <App> to the start-up text. */
function getStartupDuration(page) {
  return page.evaluate(async () => {
    const endTime = await window.startupEnd;
    return endTime - performance.getEntriesByName('app-start')[0].startTime;
  });
}

/**
 * Returns the milliseconds from the click or key press in `performInput` until
 * text that matches `pattern` appears, or disappears if it is in the page now.
 */
async function timeInteraction(page, performInput, pattern) {
  await page.evaluate(textPattern => {
    const { hasText, waitForInput, waitForPaint } = window.interactionTimer;
    const isExpected = !hasText(textPattern);
    window.duration = waitForInput().then(async startTime => {
      return (await waitForPaint(textPattern, isExpected)) - startTime;
    });
  }, pattern);
  await performInput();
  return page.evaluate(() => window.duration);
}

module.exports = {
  getStartupDuration,
  installInteractionTimer,
  timeInteraction,
};
