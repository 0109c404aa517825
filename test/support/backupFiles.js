import { readBackup } from '../../services/backup/readBackup';
import { writeBackup } from '../../services/backup/writeBackup';
import { NOW } from '../builders';
import { buildPickedFile } from '../fakeDeviceServices';

export const encodeBase64 = text => Buffer.from(text).toString('base64');

/** Writes `snapshot` as backup text. `photos` maps a file name to base64. */
export async function buildBackupText(
  snapshot,
  { photos = {}, createdAt = NOW.toISOString(), isComplete = true } = {},
) {
  const lines = writeBackup(
    { ...snapshot, createdAt, isComplete },
    { readPhoto: async name => photos[name] ?? null, onProgress: () => {} },
  );
  let text = '';
  for await (const line of lines) {
    text += line;
  }
  return text;
}

export const readBackupText = (text, onProgress = () => {}) =>
  readBackup(buildPickedFile('backup.jsonl', text), { onProgress });
