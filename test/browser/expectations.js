const { findControl, findText } = require('../../dev/steps');

// Each of these waits for its condition, and throws at the page's timeout.

const expectText = (page, text) => findText(page, text).waitFor();

const expectNoText = (page, text) =>
  findText(page, text).waitFor({ state: 'hidden' });

const expectButton = (page, name) =>
  findControl(page, 'button', name).first().waitFor();

const expectNoButton = (page, name) =>
  findControl(page, 'button', name).first().waitFor({ state: 'hidden' });

module.exports = { expectButton, expectNoButton, expectNoText, expectText };
