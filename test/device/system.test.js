import { Linking } from 'react-native';
import { getRegionalSettings, openSettings } from '../../device/system';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'DE',
  uses24HourClock: () => true,
}));

test('the regional settings are English with the region and clock of the phone', () => {
  expect(getRegionalSettings()).toEqual({
    locale: 'en-DE',
    uses24HourClock: true,
  });
});

test('openSettings opens the system settings of the app', async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
