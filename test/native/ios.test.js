import { name as moduleName } from '../../app.json';
import { version } from '../../package.json';
import { FONT_FILE_NAMES, readProjectFile } from './projectFiles';

const infoPlist = readProjectFile('ios/Scutewise/Info.plist');
const xcodeProject = readProjectFile('ios/Scutewise.xcodeproj/project.pbxproj');

test('UIAppFonts lists the text fonts and the icon font', () => {
  const [fontArray] = infoPlist.match(/<key>UIAppFonts<\/key>.*?<\/array>/s);

  expect(fontArray.match(/[\w-]+\.ttf/g)).toEqual([
    ...FONT_FILE_NAMES,
    'Ionicons.ttf',
  ]);
});

test.each([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'])(
  '%s is in the resources build phase',
  fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  },
);

test('the scene delegate that Info.plist names is compiled', () => {
  const [, className] = infoPlist.match(/\$\(PRODUCT_MODULE_NAME\)\.(\w+)/);

  expect(xcodeProject).toContain(`/* ${className}.swift in Sources */,`);
});

test('the scene starts the module that index.js registers', () => {
  expect(readProjectFile('ios/Scutewise/SceneDelegate.swift')).toContain(
    `withModuleName: "${moduleName}"`,
  );
});

test('both configurations have the version of package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const colorTypeOffset = 25;
  const rgbColorType = 2;
  const png = readProjectFile(
    'ios/Scutewise/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    null,
  );

  expect(png[colorTypeOffset]).toBe(rgbColorType);
});
