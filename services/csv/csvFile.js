import { parseTable } from './csvTable';
import { ImportError } from './ImportError';

export const CSV_MIME_TYPE = 'text/csv';

/** An export of 200,000 records takes about 30 MB. */
export const MAX_FILE_MEGABYTES = 60;

/** Resolves to the table in a picked `file`, or rejects with ImportError. */
export async function readCsvFile(file, onProgress) {
  if (file.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new ImportError('csv.fileErrors.tooLarge', {
      size: Math.ceil(file.size / 1e6),
      limit: MAX_FILE_MEGABYTES,
    });
  }
  const text = await file.readText().catch(error => {
    const reason = error.code === 'NOT_UTF8' ? 'notUtf8' : 'unreadable';
    throw new ImportError(`csv.fileErrors.${reason}`);
  });
  return parseTable(text, onProgress);
}
