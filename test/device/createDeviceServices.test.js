import { Platform } from 'react-native';
import AndroidDatePicker from '../../device/AndroidDatePicker';
import { createDeviceServices } from '../../device/createDeviceServices';
import IosDatePicker from '../../device/IosDatePicker';
import { createFakeDeviceServices } from '../fakeDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-notify-kit', () => ({
  getInitialNotification: async () => null,
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

function listMethods(services, isMethod) {
  return Object.entries(services)
    .flatMap(([serviceName, service]) =>
      Object.keys(service)
        .filter(key => isMethod(service[key]))
        .map(key => `${serviceName}.${key}`),
    )
    .sort();
}

test('the fake that app tests use has the methods of the real services', () => {
  const realMethods = listMethods(
    createDeviceServices(),
    value => typeof value === 'function',
  );

  expect(listMethods(createFakeDeviceServices(), jest.isMockFunction)).toEqual(
    realMethods,
  );
});

test.each([
  ['android', AndroidDatePicker],
  ['ios', IosDatePicker],
])('%s gets its own date picker', (platform, ExpectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDeviceServices().DatePicker).toBe(ExpectedPicker);
});
