import { screen } from '@testing-library/react-native';
import packageJson from '../../package.json';
import { openSnake, press, pressButton, pressTab } from '../actions';
import { TODAY, buildHistory, buildSnapshot, buildWeight } from '../builders';
import { advanceTime, renderApp } from '../renderApp';

async function openSettings(options = { histories: [buildHistory()] }) {
  const app = await renderApp(options);
  await pressTab('Settings');
  return app;
}

describe('temperature unit', () => {
  test('°F is stored', async () => {
    const { repository } = await openSettings();

    await press('radio', '°F');

    expect(repository.getSnapshot().settings.tempUnit).toBe('F');
  });

  test('°F converts the readings that are shown', async () => {
    await openSettings();

    await press('radio', '°F');
    await pressTab('Overview');
    await openSnake();

    expect(screen.getAllByText(/86 ?°/)).not.toHaveLength(0);
    expect(screen.queryByText(/°C/)).toBeNull();
  });

  test('a failed write keeps °C and says so', async () => {
    const { repository } = await openSettings();
    repository.failNextWrite();

    await press('radio', '°F');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  });
});

describe('CSV', () => {
  test('Export CSV shares the records of every snake', async () => {
    const { deviceServices } = await openSettings({
      histories: [
        buildHistory(),
        buildHistory({ snake: { id: 'monty', name: 'Monty' } }),
      ],
    });

    await pressButton(/^Export CSV/);
    await advanceTime(100);

    const [{ text }] = deviceServices.shareSheet.sharedFiles;
    expect(text).toContain('Ember');
    expect(text).toContain('Monty');
  });

  test('Export CSV is disabled without snakes', async () => {
    await openSettings({});

    expect(screen.getByRole('button', { name: /^Export CSV/ })).toBeDisabled();
  });

  test('Import CSV opens the import screen', async () => {
    await openSettings();

    await pressButton(/^Import CSV/);

    expect(
      screen.getByRole('button', { name: 'Choose file' }),
    ).toBeOnTheScreen();
  });
});

describe('Archived snakes', () => {
  test('is absent when no snake is archived', async () => {
    await openSettings();

    expect(screen.queryByText('Archived snakes')).toBeNull();
  });

  test('opens the list of archived snakes', async () => {
    const archive = { reason: 'rehomed', date: TODAY };
    await openSettings({ histories: [buildHistory({ snake: { archive } })] });

    await pressButton(/^Archived snakes/);

    expect(screen.getByText('Ember')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('empties the storage and the Overview', async () => {
    const { repository } = await openSettings({
      histories: [buildHistory({ weights: [buildWeight()] })],
    });

    await pressButton('Delete all data');
    await pressTab('Overview');

    expect(repository.getSnapshot()).toEqual(buildSnapshot());
    expect(screen.getByText('No snakes yet')).toBeOnTheScreen();
  });

  test('deletes nothing when the confirmation is declined', async () => {
    const { repository, deviceServices } = await openSettings();
    deviceServices.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete all data');

    expect(repository.getSnapshot().records.snakes).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    const { repository } = await openSettings();
    repository.failNextWrite();

    await pressButton('Delete all data');

    expect(
      screen.getByText('Couldn’t delete your data, try again'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['the version', `Scutewise ${packageJson.version}`],
  ['that data stays on the phone', /Your data stays on this phone/],
  ['that advice does not replace a vet', /doesn’t replace a reptile vet/],
])('About states %s', async (description, text) => {
  await openSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});
