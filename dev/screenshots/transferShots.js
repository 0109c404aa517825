const {
  answerConfirmation,
  chooseBackupFile,
  chooseImportFile,
  createFile,
  findControl,
  findText,
  openImport,
  pressButton,
  saveBackup,
  selectRadio,
} = require('../steps');

const FEEDINGS_FILE = createFile(
  'feedings.csv',
  [
    'Snake,Date,Prey,Size,Ate,Cost',
    'Ember,03/04/2025,Mouse,Adult,yes,1.20',
    'Ember,05/06/2025,Mouse,Adult,no,1.20',
    'Ember,last week,Mouse,Adult,yes,1.20',
    'Atlas,05/06/2025,Rat,Adult,yes,2.50',
  ].join('\n'),
);

async function openRestorePreview(page) {
  await chooseBackupFile(page, await saveBackup(page));
  await findControl(page, 'button', 'Restore this backup').waitFor();
  await findText(page, 'Backup saved').waitFor({ state: 'hidden' });
}

async function openImportQuestions(page) {
  await chooseImportFile(page, FEEDINGS_FILE);
  await pressButton(page, 'Next');
  await findText(page, 'One question').waitFor();
}

async function openImportSnakes(page) {
  await openImportQuestions(page);
  await selectRadio(page, '3 Apr 2025');
  await pressButton(page, 'Next');
  await findText(page, 'Match your snakes').waitFor();
}

async function openImportReview(page) {
  await openImportSnakes(page);
  await pressButton(page, /^Atlas/);
  await pressButton(page, 'Leave out these rows');
  await pressButton(page, 'Next');
  await findText(page, 'Ready to import').waitFor();
}

module.exports = [
  { name: 'restore', prepare: page => pressButton(page, 'Restore a backup') },
  {
    name: 'restore-refused',
    async prepare(page) {
      await chooseBackupFile(page, FEEDINGS_FILE);
      await findText(page, 'This isn’t a Scutewise backup').waitFor();
    },
  },
  { name: 'restore-preview', scenario: 'demo', prepare: openRestorePreview },
  {
    name: 'restore-done',
    scenario: 'demo',
    async prepare(page) {
      await openRestorePreview(page);
      await pressButton(page, 'Restore this backup');
      await answerConfirmation(page, 'Replace');
      await findText(page, 'Backup restored').waitFor();
    },
  },
  { name: 'import', scenario: 'demo', prepare: openImport },
  {
    name: 'import-refused',
    scenario: 'demo',
    async prepare(page) {
      await chooseImportFile(
        page,
        createFile('latin1.csv', [0x4d, 0xfc, 0x73]),
      );
      await findText(page, 'Couldn’t import this file').waitFor();
    },
  },
  {
    name: 'import-columns',
    scenario: 'demo',
    async prepare(page) {
      await chooseImportFile(page, FEEDINGS_FILE);
      await findText(page, 'Match the columns').waitFor();
    },
  },
  {
    name: 'import-column-sheet',
    scenario: 'demo',
    async prepare(page) {
      await chooseImportFile(page, FEEDINGS_FILE);
      await pressButton(page, /^Cost/);
    },
  },
  { name: 'import-questions', scenario: 'demo', prepare: openImportQuestions },
  { name: 'import-snakes', scenario: 'demo', prepare: openImportSnakes },
  {
    name: 'import-snake-sheet',
    scenario: 'demo',
    async prepare(page) {
      await openImportSnakes(page);
      await pressButton(page, /^Atlas/);
    },
  },
  {
    name: 'import-new-snake',
    scenario: 'demo',
    async prepare(page) {
      await openImportSnakes(page);
      await pressButton(page, /^Atlas/);
      await pressButton(page, /^Add as a new snake/);
    },
  },
  { name: 'import-review', scenario: 'demo', prepare: openImportReview },
  {
    name: 'import-done',
    scenario: 'demo',
    async prepare(page) {
      await openImportReview(page);
      await pressButton(page, 'Import');
      await findText(page, 'Import complete').waitFor();
    },
  },
];
