import fs from 'fs';
import path from 'path';
import expectedBackup from '../../fixtures/backup-v1.expected.json';
import { readBackupText } from '../../support/backupFiles';

// Keepers hold files like this one, so the fixture is never regenerated.
const FIXTURE_PATH = path.join(__dirname, '../../fixtures/backup-v1.jsonl');

test.each(['America/New_York', 'Pacific/Auckland', 'Pacific/Honolulu'])(
  'a version 1 backup opens whole in %s',
  async timeZone => {
    setTimeZone(timeZone);

    const backup = await readBackupText(fs.readFileSync(FIXTURE_PATH, 'utf8'));

    expect(backup).toMatchObject(expectedBackup);
  },
);
