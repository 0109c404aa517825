const assert = require('node:assert/strict');
const { after, afterEach, before } = require('node:test');
const {
  createPhonePage,
  launchBrowser,
  loadPreview,
} = require('../../dev/browser');
const { startPreviewServer } = require('../../dev/server');

const PREVIEW_PATH_PATTERN =
  /^\/(|loader\.js|preview\.css|fonts\/[\w-]+\.ttf|dev\/index\.bundle)$/;

function isPreviewFile(requestUrl, serverUrl) {
  const { origin, pathname, protocol } = new URL(requestUrl);
  return (
    ['blob:', 'data:'].includes(protocol) ||
    (origin === serverUrl && PREVIEW_PATH_PATTERN.test(pathname))
  );
}

/**
 * Runs a server and a browser for the tests of one file. Every test fails if
 * one of its pages logs an error or requests anything but the preview's files.
 */
function setUpPreview() {
  let server;
  let browser;
  const pages = [];
  const problems = [];

  before(async () => {
    browser = await launchBrowser();
    server = await startPreviewServer();
  });

  afterEach(async () => {
    await Promise.all(pages.splice(0).map(page => page.close()));
    assert.deepEqual(problems.splice(0), []);
  });

  after(async () => {
    await browser?.close();
    await server?.stop();
  });

  function recordProblems(page) {
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    page.on('pageerror', error => problems.push(`Uncaught ${error.stack}`));
    page.on('websocket', socket => problems.push(`Socket: ${socket.url()}`));
    page.on('request', request => {
      if (!isPreviewFile(request.url(), server.url)) {
        problems.push(`Request: ${request.url()}`);
      }
    });
  }

  const loadPage = (page, query) => loadPreview(page, server.url, query);

  /** Opens a page with its own empty storage. */
  async function openPage(query, pageOptions) {
    const page = await createPhonePage(browser, pageOptions);
    pages.push(page);
    recordProblems(page);
    await loadPage(page, query);
    return page;
  }

  /** Opens `scenario`, and then disconnects the page as airplane mode would. */
  async function openOfflinePage(scenario) {
    const page = await openPage({ scenario });
    await page.context().setOffline(true);
    return page;
  }

  return { loadPage, openOfflinePage, openPage };
}

module.exports = { setUpPreview };
