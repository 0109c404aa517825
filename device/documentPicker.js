import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

const REPLACEMENT_CHARACTER = '\uFFFD';

async function resolveNullOnCancel(promise) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

function createNotUtf8Error(uri, cause) {
  const error = new Error(`The file is not UTF-8 text: ${uri}`, { cause });
  return Object.assign(error, { code: 'NOT_UTF8' });
}

// react-native-file-access decodes natively; react-native-fs decodes in
// JavaScript, which is too slow for a backup. Each platform's decoder reports
// invalid bytes in its own way.
async function readTextOnAndroid(uri) {
  const text = await FileSystem.readFile(uri, 'utf8');
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw createNotUtf8Error(uri);
  }
  return text;
}

async function readTextOnIos(uri) {
  try {
    return await FileSystem.readFile(uri, 'utf8');
  } catch (error) {
    // The rejection has no specific code, but `uri` is the app's own new copy
    // of the file, so decoding is the step that can fail.
    throw createNotUtf8Error(uri, error);
  }
}

/** Resolves to null when cancelled. Nothing is read until `readText` is called. */
export async function pickFile() {
  // No type filter: Android providers label CSV files with many MIME types.
  const files = await resolveNullOnCancel(pick());
  if (files === null) {
    return null;
  }
  const [{ uri, name, size }] = files;
  const readText = Platform.OS === 'ios' ? readTextOnIos : readTextOnAndroid;
  // An Android provider may omit the name and the size.
  return { name: name ?? '', size: size ?? 0, readText: () => readText(uri) };
}

/** Opens "Save as" for a file from exportStore; resolves to false when cancelled. */
export async function saveFile(file, { mimeType }) {
  const results = await resolveNullOnCancel(
    saveDocuments({
      sourceUris: [file.uri],
      fileName: file.fileName,
      mimeType,
      copy: true,
    }),
  );
  if (results === null) {
    return false;
  }
  const [{ error }] = results;
  if (error) {
    throw new Error(`saveDocuments failed for ${file.fileName}: ${error}`);
  }
  return true;
}
