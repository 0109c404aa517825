import { Linking } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';

export function openSettings() {
  return Linking.openSettings();
}

/** The app's text is English; the phone's region sets date order and separators. */
export function getRegionalSettings() {
  return { locale: `en-${getCountry()}`, uses24HourClock: uses24HourClock() };
}
