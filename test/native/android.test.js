import { name as moduleName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import {
  FONT_FILE_NAMES,
  hasProjectFile,
  readProjectFile,
} from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFESTS = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(hasProjectFile);

/** Merges the permissions of the app and its npm libraries for `buildType`. */
function listPermissions(buildType) {
  const elements = [
    MAIN_MANIFEST,
    `android/app/src/${buildType}/AndroidManifest.xml`,
    ...LIBRARY_MANIFESTS,
  ].flatMap(
    manifestPath =>
      readProjectFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = element => element.match(/permission\.(\w+)"/)[1];
  const removedNames = elements
    .filter(element => element.includes('tools:node="remove"'))
    .map(getName);
  return [...new Set(elements.map(getName))]
    .filter(name => !removedNames.includes(name))
    .sort();
}

test('a release has the permissions of local reminders, and no INTERNET', () => {
  expect(listPermissions('release')).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('a debug build has INTERNET, to reach Metro', () => {
  expect(listPermissions('debug')).toContain('INTERNET');
});

test('app data is not backed up to the cloud', () => {
  expect(readProjectFile(MAIN_MANIFEST)).toContain(
    'android:allowBackup="false"',
  );
});

test('only the debug build type is signed with the debug key', () => {
  const gradleFile = readProjectFile('android/app/build.gradle');

  expect(gradleFile.match(/\w+(?= \{[^{}]*signingConfigs\.debug)/g)).toEqual([
    'debug',
  ]);
});

test('the version is that of package.json', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
});

test('the activity starts the module that index.js registers', () => {
  expect(
    readProjectFile(
      'android/app/src/main/java/com/scutewise/app/MainActivity.kt',
    ),
  ).toContain(`getMainComponentName(): String = "${moduleName}"`);
});

test.each(FONT_FILE_NAMES)('%s is copied into the app assets', fileName => {
  expect(
    readProjectFile(`android/app/src/main/assets/fonts/${fileName}`, 'base64'),
  ).toBe(readProjectFile(`assets/fonts/${fileName}`, 'base64'));
});
