import { pressButton, pressTab } from '../actions';
import { buildHistory } from '../builders';
import { buildPickedFile } from '../fakeDeviceServices';
import { renderApp } from '../renderApp';
import { readSample } from './csvFiles';

/** Builds a snake without logs for each name; its id is the name. */
export const buildNamedHistories = (...names) =>
  names.map(name => buildHistory({ snake: { id: name, name }, readings: [] }));

/** Renders the app with `renderOptions`, and opens Import from Settings. */
export async function openImport(renderOptions) {
  const { repository, deviceServices } = await renderApp(renderOptions);
  await pressTab('Settings');
  await pressButton(/^Import CSV/);

  async function chooseFile(file) {
    deviceServices.documentPicker.pickFile.mockResolvedValue(file);
    await pressButton(/^Choose (another )?file$/);
  }

  const getRecords = () => repository.getSnapshot().records;
  return { repository, ...deviceServices, chooseFile, getRecords };
}

/** Opens Import on a collection of `histories`, and chooses a file of `text`. */
export async function openImportFile(text, histories = []) {
  const app = await openImport({ histories });
  await app.chooseFile(buildPickedFile('sheet.csv', text));
  return app;
}

/** Opens a file of test/fixtures/import, and accepts its column match. */
export async function openSample(fileName, histories) {
  const app = await openImportFile(readSample(fileName), histories);
  await pressButton('Next');
  return app;
}
