const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const {
  answerConfirmation,
  chooseBackupFile,
  chooseImportFile,
  createFile,
  downloadFile,
  findSheet,
  pressButton,
  saveBackup,
  selectRadio,
  selectTab,
} = require('../../dev/steps');
const { expectButton, expectNoText, expectText } = require('./expectations');
const { setUpPreview } = require('./previewSuite');

const { loadPage, openOfflinePage } = setUpPreview();

const getSamplePath = fileName =>
  path.join(__dirname, '../fixtures/import', fileName);

async function exportCsv(page) {
  await selectTab(page, 'Settings');
  return downloadFile(page, /^Export CSV/);
}

const readLines = file => file.buffer.toString().trimEnd().split('\n');

async function confirmImport(page) {
  await pressButton(page, 'Import');
  await pressButton(page, 'Go to Overview');
}

test('a backup of 130,000 records restores whole on a fresh install', async () => {
  const source = await openOfflinePage('large');
  const expectedLines = readLines(await exportCsv(source));
  const backupFile = await saveBackup(source);
  const target = await openOfflinePage();

  await chooseBackupFile(target, backupFile);
  await pressButton(target, 'Restore this backup');
  await expectText(target, '150 snakes are back');
  await target.context().setOffline(false);
  await loadPage(target);

  const lines = readLines(await exportCsv(target));
  assert.equal(lines.length, 1 + 130000);
  assert.equal(
    lines.find((line, index) => line !== expectedLines[index]),
    undefined,
  );
});

test('a truncated backup is refused', async () => {
  const page = await openOfflinePage('demo');
  const { name, buffer } = await saveBackup(page);

  await chooseBackupFile(
    page,
    createFile(name, buffer.subarray(0, buffer.length / 2)),
  );

  await expectText(page, 'This backup is cut short');
});

test('an export imports on a fresh install', async () => {
  const exportFile = await exportCsv(await openOfflinePage('demo'));
  const page = await openOfflinePage();

  await chooseImportFile(page, exportFile);
  await confirmImport(page);

  await expectText(page, '4 of 7 snakes need attention');
});

test('a sheet of snakes is imported with their guides', async () => {
  const page = await openOfflinePage();
  await chooseImportFile(page, getSamplePath('animals.csv'));
  await pressButton(page, 'Next');

  await pressButton(page, /^Prism/);
  await pressButton(page, 'Leave out these rows');
  await pressButton(page, 'Next');
  await confirmImport(page);

  await expectButton(page, /^Atlas, .*Ball python · Pastel/);
  await expectButton(page, /^Pepper, .*Corn snake/);
});

test('a sheet with ambiguous dates is imported as the keeper answers', async () => {
  const page = await openOfflinePage('single');
  await chooseImportFile(page, getSamplePath('weights-ambiguous-dates.csv'));
  await pressButton(page, 'Next');

  await selectRadio(page, '4 Mar 2025');
  await pressButton(page, 'Next');
  await pressButton(page, /^Atlas/);
  await pressButton(findSheet(page), /^Ember/);
  await pressButton(page, 'Next');
  await confirmImport(page);

  const lines = readLines(await exportCsv(page));
  assert.match(lines.join('\n'), /Ember.*2025-03-04.*\b300\b/);
});

test('a file that is not UTF-8 is refused', async () => {
  const page = await openOfflinePage();
  const bytes = Buffer.from('Snake,Weight\nMüsli,93', 'latin1');

  await chooseImportFile(page, createFile('weights.csv', bytes));

  await expectText(page, 'It isn’t UTF-8 text');
});

test('the keeper continues without damaged records', async () => {
  const page = await openOfflinePage('damaged');

  await pressButton(page, 'Continue without the damaged records');
  await answerConfirmation(page, 'Remove and continue');

  await expectNoText(page, 'Some records can’t be read');
  await expectButton(page, /^Monty, /);
});
