import { showNotice } from './dialogs';

export const system = {
  openSettings: () =>
    showNotice(
      'System settings',
      'On a phone, this opens the system settings for Scutewise.',
    ),

  getRegionalSettings() {
    const { region } = new Intl.Locale(navigator.language).maximize();
    const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions();
    return { locale: `en-${region}`, uses24HourClock: !hour12 };
  },
};
