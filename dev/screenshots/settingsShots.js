const {
  findText,
  pressButton,
  saveBackup,
  scrollBy,
  selectTab,
} = require('../steps');

async function enableReminders(page) {
  await selectTab(page, 'Settings');
  await page.getByRole('switch').click();
}

module.exports = [
  { name: 'guides', prepare: page => selectTab(page, 'Guides') },
  {
    name: 'guide',
    async prepare(page) {
      await selectTab(page, 'Guides');
      await pressButton(page, /^Corn snake/);
    },
  },
  {
    name: 'guide-care-notes',
    async prepare(page) {
      await selectTab(page, 'Guides');
      await pressButton(page, /^Corn snake/);
      await scrollBy(page, 2000);
    },
  },
  {
    name: 'guide-fahrenheit',
    scenario: 'fahrenheit',
    async prepare(page) {
      await selectTab(page, 'Guides');
      await pressButton(page, /^California king snake/);
    },
  },
  {
    name: 'settings',
    scenario: 'demo',
    prepare: page => selectTab(page, 'Settings'),
  },
  {
    name: 'settings-about',
    scenario: 'demo',
    async prepare(page) {
      await selectTab(page, 'Settings');
      await scrollBy(page, 2000);
    },
  },
  { name: 'settings-empty', prepare: page => selectTab(page, 'Settings') },
  {
    name: 'settings-reminders-time',
    scenario: 'demo',
    prepare: enableReminders,
  },
  {
    name: 'settings-reminders',
    scenario: 'demo',
    async prepare(page) {
      await enableReminders(page);
      await pressButton(page, 'Done');
    },
  },
  {
    name: 'settings-reminders-denied',
    scenario: 'demo',
    fault: 'permissions',
    prepare: enableReminders,
  },
  {
    name: 'settings-backup-saved',
    scenario: 'demo',
    async prepare(page) {
      await saveBackup(page);
      await findText(page, 'Backup saved').waitFor();
    },
  },
  {
    name: 'settings-delete-confirmation',
    scenario: 'demo',
    async prepare(page) {
      await selectTab(page, 'Settings');
      await pressButton(page, 'Delete all data');
    },
  },
];
